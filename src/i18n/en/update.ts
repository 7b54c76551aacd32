export const update = {
  title: 'Update Jikapay',
  description:
    'This version no longer works.\nYour accounts and history will be kept.',
  action: 'Update',
};
