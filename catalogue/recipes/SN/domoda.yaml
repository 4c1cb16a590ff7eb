title: {fr: Domoda sénégalais, en: Senegalese domoda}
aliases: [domoda yapp, domada]
summary:
  fr: Ragoût de bœuf à la tomate, lié à la farine et acidulé de vinaigre, servi à midi sur du riz blanc.
  en: A beef and tomato stew thickened with flour and soured with vinegar, served over white rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
goes_with: [sn-sauce-kaani, sn-bissap]
starch: {side: sn-riz-blanc, dish: {fr: Domoda sénégalais, en: Senegalese domoda}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: smooth orange, toppings: [meat, carrot, potato]}
ingredients:
  - 450 g beef | en cubes | cubed
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 70 g tomato_paste
  - 2 carrot | en tronçons | in chunks
  - 1 turnip | en quartiers | quartered
  - 2 potato | en quartiers | quartered
  - 1 scotch_bonnet optional
  - 40 g wheat_flour
  - 3 tbsp vinegar
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf et les oignons 8 min dans l’huile à feu vif. Ajoutez le concentré de tomate, salez, couvrez d’eau de trois doigts et mijotez 40 min.
    en: Fry the beef and onions in the oil over high heat for 8 min. Add the tomato purée and salt, cover with water by three fingers and simmer for 40 min.
  - fr: Ajoutez les carottes, le navet, les pommes de terre et le piment entier ; cuisez 25 min à couvert.
    en: Add the carrots, turnip, potatoes and whole Scotch bonnet; cook, covered, for 25 min.
  - fr: Pendant ce temps, laissez le riz absorber une fois et demie son volume d’eau salée, 18 min à petit feu sous un couvercle.
    en: Meanwhile, let the rice absorb one and a half times its volume of salted water under a lid, 18 min on a low flame.
    for_starch: true
  - fr: Fouettez la farine dans un bol d’eau froide et versez-la en filet dans la sauce en remuant. Laissez frémir 12 min, jusqu’à ce qu’elle nappe la cuillère.
    en: Whisk the flour into a bowl of cold water and trickle it into the sauce, stirring. Simmer for 12 min, until it coats the spoon.
  - fr: "Ajoutez le vinaigre : le domoda doit être franchement acidulé."
    en: Add the vinegar, as domoda should be distinctly tart.
