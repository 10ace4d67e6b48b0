// A null entry leaves the field absent for some records.

export const INSTRUCTIONS = [
  'Swap the marked cans, then refill the redemption terminal. Leave the meter report with the bartender.',
  'Collect before the lunch rush. Refill the terminal and run a $1 test ticket.',
  'Pull the cans from machines 1 and 2, then refill the redemption terminal. Print the audit ticket and have the manager sign it before you leave.',
  'Check in at the front counter first. Seal each can in its own bag and write the machine number on the seal.',
  'Photograph the meters before you open a machine. Refill the terminal last and clear its reject bin.',
];

export const SPECIAL_NOTES = [
  null,
  null,
  'The validator on machine 2 jams. Check the belt when you swap the can.',
  null,
  'New manager this week. Show your badge before you go behind the counter.',
  null,
  'The front lot is being repaved. Use the side street.',
];

export const ACCESS_NOTES = [
  'Use the loading zone in front. Ask the cashier for the gaming room key.',
  'Ring the bell at the side door if the dining room is closed.',
  'Park behind the kitchen. The keypad is left of the rear door.',
  'Back up to the service entrance. The keypad is inside, behind the ice machine.',
  null,
  'The gate sticks: lift it as you push. Lock it again before you open any machine.',
];

export const CONTACT_NAMES = [
  'Ray Dombrowski',
  'Gail Sutter',
  'Marta Okafor',
  'Len Whitaker',
  'Anita Desai',
  'Curtis Boyd',
  'José Hernández',
  'Colleen O’Rourke',
  'Minh Tran',
  'Walt Jessup',
  'Alexandria Featherstonehaugh-Castellanos',
  'Denise Albrecht',
  'Omar Haddad',
  'Bev Lindqvist',
  'Terrence Cole',
  'Rosa Marchetti',
  'Hank Voss',
];

export const MACHINE_MODELS = [
  'Northstar Upright 27',
  'Meridian Slant S3',
  'Bluff City Curve 43',
];
