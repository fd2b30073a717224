export const startup = {
  newerVersion: {
    title: 'Update the app',
    message: 'Your records were saved by a newer version. They are untouched, and open there.',
  },
  heldElsewhere: {
    title: 'Open in another tab',
    message: 'Only one tab can hold your records at a time. Close the other one to continue here.',
  },
  unreachable: {
    title: 'Storage is not available',
    message: 'Your records could not be reached, and nothing was changed.',
    still:
      'Storage still cannot be read. Restarting the device may help. As a last resort, delete all data and then import an export.',
  },
  crashed: {
    title: 'Something went wrong',
    message:
      'This screen could not be shown. Your saved records are untouched. If it keeps happening, export them before you import or delete anything.',
  },
};

export const storage = {
  saveFailed: 'Could not save, so nothing was changed. {{cause}}',
  causes: {
    full: 'Storage is full. Free some space on this device and try again. You can still export and delete.',
    takenOver: 'Your records are now open in another tab. Continue there, or reload this one.',
    notLoaded: 'Your records have not been opened.',
    storage: 'The device’s storage reported an error. Try again.',
    app: 'The app met a fault of its own.',
  },
  slowSave:
    'Storage has not answered, so this is not saved yet. You can leave: it is saved if storage answers while the app is open.',
  stalled: {
    waiting: 'A change is still waiting for storage, and does not show here yet.',
    failed: 'A change that was waiting for storage could not be saved. Check your latest entries.',
  },
  damaged: 'Some stored records could not be read ({{kinds}}).',
  restoreHint: 'Merge an export to restore them.',
  damagedDoses: 'Doses that you have already taken may show as unrecorded.',
  exportLacks: 'This export lacks records that could not be read: {{list}}.',
  someOf: 'some {{kind}}',
  exportDue: 'No export shared in {{days}} days. An export is your only backup.',
};
