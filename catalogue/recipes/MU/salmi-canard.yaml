title: {fr: Salmi de canard, en: Duck salmi}
aliases: [salmi kanar]
summary:
  fr: Canard mijoté au vin rouge, à la cannelle et au girofle, le plat créole du Nouvel An.
  en: Duck stewed in red wine with cinnamon and cloves, the Creole dish for New Year.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: rare
occasions: [christmas]
keeps: 3
freezes: true
starch: {side: mu-riz-blanc, dish: {fr: Salmi de canard, en: Duck salmi}, alternatives: [mu-pain-maison, mu-farata-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth dark_brown, toppings: [drumstick brown, cinnamon]}
ingredients:
  - 1.6 kg duck | en morceaux | in pieces
  - 2 onion | hachés | chopped
  - 5 clove garlic | écrasées | crushed
  - 20 g ginger | écrasé | crushed
  - 3 tomato | concassées | chopped
  - 350 ml red_wine
  - 1 cinnamon_stick
  - 5 cloves
  - 5 sprig thyme
  - 420 g rice for_starch
  - salt
steps:
  - fr: Faites fondre la peau du canard salé 15 min dans une cocotte sèche et videz presque toute la graisse.
    en: Render the skin of the salted duck in a dry pot for 15 min and pour off nearly all the fat.
  - fr: Ajoutez les oignons, l’ail, le gingembre, la cannelle, le girofle et le thym pour 5 min.
    en: Add the onions, garlic, ginger, cinnamon, cloves and thyme for 5 min.
  - fr: Mouillez du vin rouge, ajoutez les tomates et laissez cuire à couvert 1 h 20 à feu doux, jusqu’à ce que la chair soit cuite et quitte l’os. Dégraissez la sauce.
    en: Pour in the red wine, add the tomatoes and cook, covered, for 1 h 20 over low heat, until the meat is cooked through and leaves the bone. Skim the fat from the sauce.
  - fr: Pendant ce temps, cuisez le riz à la créole, 13 min à grande eau salée, puis égouttez-le.
    en: Meanwhile, cook the rice Creole-style, for 13 min in plenty of salted water, then drain it.
    for_starch: true
