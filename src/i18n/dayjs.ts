import 'dayjs/locale/ar';
import 'dayjs/locale/fr';

import dayjs from 'dayjs';
// Needs dayjs 1.12 or later: earlier versions parse `toLocaleString` output, which Hermes cannot do.
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export { dayjs };
