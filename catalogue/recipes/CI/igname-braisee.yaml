title: {fr: Igname braisée, en: Charcoal-roasted yam}
summary:
  fr: Igname rôtie dans sa peau et trempée dans l’huile rouge pimentée, la pause des travaux des champs.
  en: Yam roasted in its skin and dipped in chillied red oil, the break from work in the fields.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: regional
keeps: 0
art: {vessel: leaf, plating: pile, sauce: smooth red, toppings: [cassava tan, chilli]}
ingredients:
  - 1 kg yam
  - 3 tbsp palm_oil
  - 3 bird_chilli optional
  - salt
steps:
  - fr: Brossez l’igname et coupez-la, sans la peler, en tranches de deux doigts d’épaisseur.
    en: Scrub the yam and cut it, unpeeled, into slices two fingers thick.
  - fr: Rôtissez-les 35 min sur des braises douces, en les retournant, jusqu’à ce qu’une lame les traverse.
    en: Roast over gentle coals for 35 min, turning, until a blade passes through.
  - fr: Écrasez les piments avec du sel et couvrez-les d’huile de palme tiède.
    en: Crush the chillies with salt and cover them with the warm palm oil.
  - fr: Ôtez la peau, raclez la croûte noircie et trempez chaque bouchée dans l’huile.
    en: Cut away the skin, scrape off the blackened crust and dip each mouthful in the oil.
