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
  },
  crashed: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved records are untouched.',
  },
};
