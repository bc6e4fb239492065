export { redirectSystemPath } from '../features/voyages/import/redirectSystemPath';
