import { readdirSync } from 'node:fs';
import './test/renderApp';

// Loading the app costs more than testing it, and Jest loads it anew for each test file.
describe.each(readdirSync(`${__dirname}/test/suites`))('%s', (file) => {
  jest.requireActual(`./test/suites/${file}`);
});
