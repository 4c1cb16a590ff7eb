title: {fr: Kalia de bœuf, en: Beef kalia}
aliases: [kalya]
summary:
  fr: Bœuf braisé au yaourt, à la menthe et aux oignons frits, plat de fête des familles musulmanes.
  en: Beef braised in yoghurt, mint and fried onions, a feast dish of Muslim families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
festive: true
frequency: sometimes
occasions: [eid_adha, ceremony]
keeps: 3
starch: {side: ke-chapati-nature, dish: {fr: Kalia de bœuf, en: Beef kalia}, alternatives: [mu-riz-blanc, mu-pain-maison]}
art: {vessel: enamel, plating: beside, base: chapati, sauce: creamy caramel, toppings: [meat, potato gold, mint]}
ingredients:
  - 550 g beef | en cubes | cubed
  - 200 g yoghurt
  - 4 clove garlic | écrasées | crushed
  - 20 g ginger | écrasé | crushed
  - 1 tbsp cumin
  - 2 tsp garam_masala
  - 0.5 bunch mint
  - 3 onion | émincés | sliced
  - 3 potato | en moitiés | halved
  - 4 tbsp vegetable_oil
  - 400 ml water
  - 4 chapati for_starch
  - salt
steps:
  - fr: Enrobez le bœuf de yaourt, d’ail, de gingembre, de cumin, de garam masala et de sel.
    en: Coat the beef with the yoghurt, garlic, ginger, cumin, garam masala and salt.
  - fr: Dorez les pommes de terre 7 min dans l’huile et réservez-les ; faites-y ensuite frire les oignons 15 min.
    en: Brown the potatoes in the oil for 7 min and set aside; then fry the onions in it for 15 min.
  - fr: Ajoutez la viande, la marinade et l’eau, et braisez 1 h 15 à feu doux.
    en: Add the meat, marinade and water, and braise over low heat for 1 h 15.
  - fr: Remettez les pommes de terre avec la menthe hachée pour 25 min. La sauce doit être épaisse.
    en: Return the potatoes with the chopped mint for 25 min. The sauce should be thick.
  - fr: Chauffez les chapatis sur le tawa juste avant de passer à table.
    en: Heat the chapatis on a griddle just before you sit down.
    for_starch: true
