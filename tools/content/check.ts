import { filterErrors, reportErrors } from './content-error';
import { readContentSources } from './records/read-records';
import { validateSources } from './validation/validate-sources';

const { sources, errors } = readContentSources();
reportErrors(filterErrors([...errors, ...validateSources(sources)], process.argv.slice(2)));
