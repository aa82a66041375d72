import { DocumentEditScreen } from '../../screens/documents/DocumentEditScreen';
import { DocumentUploadScreen } from '../../screens/documents/DocumentUploadScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import { IssuerFormScreen } from '../../screens/documents/IssuerFormScreen';
import { IssuersScreen } from '../../screens/documents/IssuersScreen';
import { K1ChecklistScreen } from '../../screens/documents/K1ChecklistScreen';
import { AppStack, EDGE_SWIPE_OPTIONS } from '../AppStack';

export const documentScreens = (
  <AppStack.Group>
    <AppStack.Screen name="DocumentEdit" getComponent={() => DocumentEditScreen} />
    <AppStack.Screen name="DocumentUpload" getComponent={() => DocumentUploadScreen} />
    <AppStack.Screen
      name="DocumentViewer"
      getComponent={() => DocumentViewerScreen}
      options={EDGE_SWIPE_OPTIONS}
    />
    <AppStack.Screen name="IssuerForm" getComponent={() => IssuerFormScreen} />
    <AppStack.Screen name="Issuers" getComponent={() => IssuersScreen} />
    <AppStack.Screen name="K1Checklist" getComponent={() => K1ChecklistScreen} />
  </AppStack.Group>
);
