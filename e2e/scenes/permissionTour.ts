import { goBack, press, restartApp, selectTab, setPermission, waitForText } from './steps';
import { getSampleMember, type Tour } from './tour';

const openNotificationSettings = [restartApp, press('My profile'), press('Notifications')];

export const permissionTour: Tour = {
  name: 'permission',
  getMember: getSampleMember,
  scenes: {
    'camera-denied': [
      setPermission('camera', 'denied'),
      selectTab('Valuations'),
      press('New valuation'),
      press('Add photo'),
      press('Take photo'),
      waitForText('Camera access is off'),
    ],
    'library-denied': [
      setPermission('library', 'denied'),
      press('Not now'),
      goBack,
      selectTab('Documents'),
      press('Upload a document'),
      press('Choose from library'),
      waitForText('Photo access is off'),
    ],
    'notifications-requestable': [
      setPermission('notifications', 'requestable'),
      ...openNotificationSettings,
      waitForText('Turn on notifications'),
    ],
    'notifications-denied': [
      setPermission('notifications', 'denied'),
      ...openNotificationSettings,
      waitForText('Open Settings'),
    ],
  },
};
