import './mocks/device';
import './mocks/accounts';
import './mocks/calendarFiles';
import './mocks/reminders';
import './mocks/lists';
