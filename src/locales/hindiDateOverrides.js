const DAY_PERIODS = [
  { endHour: 4, label: 'रात' },
  { endHour: 12, label: 'सुबह' },
  { endHour: 16, label: 'दोपहर' },
  { endHour: 20, label: 'शाम' },
  { endHour: 24, label: 'रात' },
];

/**
 * Overrides for moment's `hi` locale, which prints Devanagari digits, ends the morning at 10:00,
 * misspells Thursday and puts a full stop after a short month.
 */
export const HINDI_DATE_OVERRIDES = {
  postformat: text => text,
  meridiem: hour => DAY_PERIODS.find(({ endHour }) => hour < endHour).label,
  monthsShort: 'जन फ़र मार्च अप्रैल मई जून जुलाई अग सितं अक्टू नवं दिसं'.split(' '),
  weekdays: ['रविवार', 'सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार'],
  weekdaysShort: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
};
