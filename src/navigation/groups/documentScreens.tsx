import { DocumentEditScreen } from '../../screens/documents/DocumentEditScreen';
import { DocumentUploadScreen } from '../../screens/documents/DocumentUploadScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import { IssuerFormScreen } from '../../screens/documents/IssuerFormScreen';
import { IssuersScreen } from '../../screens/documents/IssuersScreen';
import { K1ChecklistScreen } from '../../screens/documents/K1ChecklistScreen';
import { AppStack, EDGE_SWIPE_OPTIONS } from '../AppStack';

export const documentScreens = (
  <AppStack.Group>
    <AppStack.Screen name="DocumentEdit" component={DocumentEditScreen} />
    <AppStack.Screen name="DocumentUpload" component={DocumentUploadScreen} />
    <AppStack.Screen
      name="DocumentViewer"
      component={DocumentViewerScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <AppStack.Screen name="IssuerForm" component={IssuerFormScreen} />
    <AppStack.Screen name="Issuers" component={IssuersScreen} />
    <AppStack.Screen name="K1Checklist" component={K1ChecklistScreen} />
  </AppStack.Group>
);
