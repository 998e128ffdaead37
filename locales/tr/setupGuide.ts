import type english from '../en/setupGuide';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
