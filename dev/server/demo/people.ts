const PHONE_PREFIXES = {
  player: '+9190000011',
  customer: '+9190000012',
  venue: '+9190000013',
};

export interface Person {
  name: string;
  phone: string;
}

export function buildPhone(
  kind: keyof typeof PHONE_PREFIXES,
  index: number,
): string {
  return PHONE_PREFIXES[kind] + String(index).padStart(2, '0');
}

function parsePeople(
  kind: keyof typeof PHONE_PREFIXES,
  names: string,
): Person[] {
  return names
    .split(/,\s+/)
    .map((name, index) => ({name, phone: buildPhone(kind, index)}));
}

export const PLAYERS = parsePeople(
  'player',
  `Rohan Iyer, Sneha Kulkarni, Imran Sheikh, Vikram Rao, Ananya Das, Karthik Subramanian,
  Gurpreet Singh, Meera Nair, Joel Fernandes, Aditya Verma, Fatima Khan, Nikhil Gowda, Priya Menon,
  Siddharth Joshi, Tenzin Dorjee, Harsha Vardhan, Divya Shetty, Abhishek Banerjee, Zoya Ansari,
  Manish Yadav, Lakshmi Narayanan, Rahul Pillai, Ishaan Kapoor, Neha Deshpande`,
);

/** People and teams who book at the demo owner's counter. */
export const COUNTER_CUSTOMERS = parsePeople(
  'customer',
  `Suresh Kumar, Sunrise FC, Naveen Raj, Farhan Ahmed, Ejipura Strikers, Deepak Hegde,
  Anil Thomas, Midnight Rovers, Pooja Bhat, Manjunath K`,
);
