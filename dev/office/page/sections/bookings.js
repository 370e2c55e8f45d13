import { runAction } from '../api.js';
import { createCard, createRow, createText } from '../components.js';
import { createUnitField } from '../fields.js';
import { formatClockTime, formatTime, getDateKey } from '../format.js';
import { createFormButton } from '../forms.js';

const CLOCK_TIME_FIELD = { pattern: '([01]\\d|2[0-3]):[0-5]\\d|24:00', title: '00:00 to 24:00', isHalfWidth: true };
const COUNT_FIELD = { type: 'number', min: 1, isHalfWidth: true };

function createBookingRow(booking, facilities) {
  const bookingId = booking.id;
  const title = `${booking.unitLabel} · ${facilities.find(({ id }) => id === booking.facilityId)?.name}`;
  const caption = `${formatTime(booking.start)}–${formatClockTime(booking.end)}`;
  const description = `${title}, ${caption}`;
  const decisionButtons = [
    createFormButton({
      label: 'Reject',
      variant: 'danger',
      title: 'Reject this booking',
      description,
      fields: [{ name: 'rejectReason', label: 'Reason, shown to the resident', rows: 3 }],
      onSubmit: (values) => runAction('rejectBooking', { bookingId, ...values }).then(() => 'Booking rejected.'),
    }),
    createFormButton({
      label: 'Approve',
      variant: 'primary',
      title: 'Approve this booking',
      description,
      onSubmit: () => runAction('approveBooking', { bookingId }).then(() => 'Booking approved.'),
    }),
  ];
  return createRow({
    title,
    caption,
    status: booking.status,
    details: [createText(booking.rejectReason)],
    actions: booking.status === 'pending' ? decisionButtons : [],
  });
}

function createFacilityRow(facility, units) {
  const bookButton = createFormButton({
    label: 'Book',
    title: `Book ${facility.name}`,
    fields: [
      createUnitField(units),
      { name: 'start', label: 'Start', type: 'datetime-local', value: `${getDateKey(1)}T18:00`, isHalfWidth: true },
      { name: 'end', label: 'End', type: 'datetime-local', value: `${getDateKey(1)}T19:00`, isHalfWidth: true },
    ],
    onSubmit: (values) =>
      runAction('createBooking', { facilityId: facility.id, ...values }).then(() => 'Booking made.'),
  });
  return createRow({
    title: facility.name,
    caption: `${facility.openFrom}–${facility.openTo} · ${facility.slotMinutes}-minute slots · ${facility.maxAdvanceDays} days ahead · ${facility.maxActivePerUnit} per home`,
    actions: [bookButton],
  });
}

function createAddFacilityButton(projectId) {
  return createFormButton({
    label: 'Add facility',
    variant: 'primary',
    fields: [
      { name: 'name', label: 'Name', isHalfWidth: true },
      { ...COUNT_FIELD, name: 'slotMinutes', label: 'Slot length (minutes)', value: 60 },
      { ...CLOCK_TIME_FIELD, name: 'openFrom', label: 'Opens', value: '06:00' },
      { ...CLOCK_TIME_FIELD, name: 'openTo', label: 'Closes', value: '22:00' },
      { ...COUNT_FIELD, name: 'maxAdvanceDays', label: 'Days ahead', value: 14, min: 0 },
      { ...COUNT_FIELD, name: 'maxActivePerUnit', label: 'Active bookings per home', value: 2 },
    ],
    onSubmit: (values) => runAction('createFacility', { projectId, ...values }).then(() => 'Facility added.'),
  });
}

export function renderBookings({ units, facilities, bookings }, { projectId }) {
  const createRowWithFacility = (booking) => createBookingRow(booking, facilities);
  return [
    createCard({
      title: 'To approve',
      rows: bookings.filter((booking) => booking.status === 'pending').map(createRowWithFacility),
      emptyText: 'No bookings are waiting.',
    }),
    createCard({
      title: 'Facilities',
      actions: [createAddFacilityButton(projectId)],
      rows: facilities.map((facility) => createFacilityRow(facility, units)),
      emptyText: 'No facilities yet.',
    }),
    createCard({
      title: 'Other bookings',
      rows: bookings.filter((booking) => booking.status !== 'pending').map(createRowWithFacility),
      emptyText: 'No other bookings.',
    }),
  ];
}
