import { disposeTestContexts } from '../support/testContext';

afterEach(disposeTestContexts);
