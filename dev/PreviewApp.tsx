import { AppRoot } from '../src/AppRoot';
import { createPreviewServices } from './createPreviewServices';
import { applyFontScaleParameter } from './fontScale';

applyFontScaleParameter();
const services = createPreviewServices();

export function PreviewApp() {
  return <AppRoot services={services} />;
}
