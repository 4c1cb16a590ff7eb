title: {fr: Boulfaf, en: Boulfaf}
aliases: [brochettes de foie à la crépine, zenane, بولفاف]
summary:
  fr: Brochettes de foie enroulé de crépine, les toutes premières grillades de l’Aïd.
  en: Skewers of liver wrapped in caul fat, the very first thing grilled at Eid.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 0
goes_with: [ma-the-menthe, ma-salade-marocaine]
art: {vessel: plate, plating: pile, toppings: [skewer dark_brown, bread_slice], finish: spice}
ingredients:
  - 550 g lamb_liver | en tranches épaisses | thickly sliced
  - 80 g lamb_fat | crépine | caul
  - 1 tbsp cumin
  - 2 tsp paprika
  - 2 pinch chilli_powder optional
  - 400 g round_bread
  - salt
steps:
  - fr: Raidissez le foie 2 min par face sur des braises ou un gril très chaud, puis taillez-le en cubes.
    en: Sear the liver for 2 min a side over embers or a very hot griddle, then cut it into cubes.
  - fr: Assaisonnez de paprika, de sel et de la moitié du cumin. Découpez la crépine (graisse de mouton) en rubans et enroulez-en chaque cube.
    en: Season with the paprika, salt and half the cumin. Cut the caul (lamb fat) into ribbons and wind one around each cube.
  - fr: Embrochez et grillez 8 min en tournant, à l’écart des flammes, jusqu’à ce que la crépine soit dorée et le foie cuit.
    en: Thread on skewers and grill for 8 min, turning and keeping clear of flames, until the caul is golden and the liver cooked.
  - fr: Faites glisser les morceaux dans le pain ouvert et poudrez du reste de cumin et de piment.
    en: Slide the pieces into the split bread and dust with the remaining cumin and the chilli powder.
