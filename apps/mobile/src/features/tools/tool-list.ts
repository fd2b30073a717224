import { BmiTool } from './BmiTool';
import { ConcentrationTool } from './ConcentrationTool';
import { ConverterTool } from './ConverterTool';
import { DaysLeftTool } from './DaysLeftTool';
import { VolumeTool } from './VolumeTool';

export const TOOLS = [
  { name: 'concentration', icon: 'flask-outline', Screen: ConcentrationTool },
  { name: 'volume', icon: 'eyedrop-outline', Screen: VolumeTool },
  { name: 'converter', icon: 'swap-horizontal-outline', Screen: ConverterTool },
  { name: 'bmi', icon: 'body-outline', Screen: BmiTool },
  { name: 'daysLeft', icon: 'calendar-outline', Screen: DaysLeftTool },
] as const;
