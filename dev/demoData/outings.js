/** Each outing is two trips: to the place with the key `to`, and back home. */

export const COMMUTE = {
  to: 'work',
  title: 'Drive to work',
  returnTitle: 'Drive home',
  purpose: 'commute',
};

export const SCHOOL_RUN = { to: 'school', title: 'School run', returnTitle: 'Back from school' };

export const GROCERY_RUN = {
  to: 'market',
  title: 'Groceries',
  returnTitle: 'Back from the market',
};

export const DAY_TRIPS = [
  { to: 'salem', title: 'Lunch in Salem' },
  { to: 'newberg', title: 'Wine country', notes: 'Back roads all the way, with the windows down.' },
  { to: 'cascadeLocks', title: 'Gorge hike', notes: 'Strong east wind on the way out.' },
  { to: 'woodburn', title: 'Outlet shopping' },
  { to: 'gresham', title: 'Soccer match' },
  { to: 'hillsboro', title: 'Family dinner' },
  { to: 'mcminnville', title: 'Air museum' },
];

export const CLIENT_VISITS = [
  { to: 'salem', title: 'Client visit', notes: 'Quarterly review. Parking is validated.' },
  { to: 'hillsboro', title: 'Site survey' },
  { to: 'wilsonville', title: 'Supplier pickup' },
  { to: 'corvallis', title: 'Campus workshop', notes: 'Mileage billed to the training budget.' },
  { to: 'gresham', title: 'Warehouse inspection' },
  { to: 'albany', title: 'Trade show' },
].map(outing => ({ ...outing, purpose: 'business' }));

/** From the most recent backwards, repeating. */
export const ROAD_TRIPS = [
  { to: 'bandon', title: 'Coast weekend', notes: 'Rain over the Coast Range, then clear skies.' },
  { to: 'ashland', title: 'Theater in Ashland', notes: 'The climb after Canyonville costs range.' },
  { to: 'newport', title: 'Newport aquarium', notes: 'Roof box on, four people and the dog.' },
  { to: 'florence', title: 'Oregon Dunes' },
  { to: 'medford', title: 'Rogue Valley visit' },
  { to: 'astoria', title: 'Astoria getaway' },
  { to: 'eugene', title: 'Game day in Eugene', notes: 'Slow traffic south of Albany.' },
  { to: 'coosBay', title: 'Camping at Coos Bay' },
];
