title: {fr: Muchomo et gonja, en: Muchomo with gonja}
aliases: [muchomo, mchomo]
summary:
  fr: Longues brochettes de chèvre et plantains rôtis, tendus aux fenêtres des cars à chaque halte.
  en: Long goat skewers and roast plantains, thrust at bus windows at every stop.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 1
goes_with: [ke-kachumbari]
art: {vessel: leaf, plating: pile, toppings: [skewer, whole_plantain gold, onion]}
ingredients:
  - 800 g goat | cuisse, à désosser | leg, to be boned
  - 3 clove garlic | pilé | crushed
  - 1 lemon
  - 1 tbsp vegetable_oil
  - 4 ripe_plantain | encore fermes | still firm
  - salt
steps:
  - fr: Détaillez la viande de chèvre en cubes, avec son gras. Laissez-la 30 min dans l’ail, le jus du citron, l’huile et du sel.
    en: Cube the goat, keeping its fat. Leave it for 30 min in the garlic, lemon juice, oil and salt.
  - fr: Embrochez en alternant maigre et gras, et grillez 22 min sur des braises modérées, en tournant.
    en: Skewer it, alternating lean and fat, and grill over moderate coals for 22 min, turning.
  - fr: Pendant ce temps, rôtissez les plantains pelés 15 min, jusqu’à ce qu’ils soient rayés de brun. Mangez une bouchée de l’un, puis de l’autre.
    en: Meanwhile, roast the peeled plantains for 15 min, until striped brown. Take a bite of one, then the other.
