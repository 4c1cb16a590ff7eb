title: {fr: Varanga, en: Varanga}
summary:
  fr: Bœuf effiloché et rôti jusqu’à croustiller, l’un des sept mets royaux du Nouvel An merina.
  en: Beef shredded and roasted until crisp, one of the seven royal dishes of the Merina New Year.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 200
festive: true
frequency: rare
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Varanga, en: Varanga}, alternatives: [mg-vary-sosoa]}
art: {vessel: clay, plating: beside, base: rice, sauce: minced dark_brown, toppings: [tomato]}
ingredients:
  - 1.1 kg beef | paleron | chuck
  - 2 onion
  - 3 clove garlic | écrasé | crushed
  - 2 tbsp vegetable_oil
  - 4 tomato
  - 520 g rice for_starch
  - salt
steps:
  - fr: Couvrez d’eau le bœuf en gros cubes, l’ail et la moitié des oignons. Salez et cuisez 2 h 30, jusqu’à ce que la viande se défasse et que le jus soit presque évaporé.
    en: Cover the beef in big cubes, the garlic and half the onions with water. Season and cook for 2 h 30, until the meat collapses and the liquid has nearly gone.
  - fr: Effilochez-la à la fourchette dans un plat à four, avec son jus et l’huile.
    en: Fork it into shreds in a roasting dish with its juices and the oil.
  - fr: Rôtissez 30 min au four préchauffé à 200 °C, en remuant à mi-cuisson, pour que les fibres croustillent.
    en: Roast in a preheated oven at 200 °C for 30 min, stirring halfway, so the fibres crisp.
  - fr: Pendant ce temps, cuisez le riz 20 min à couvert dans une fois et demie son volume d’eau.
    en: Meanwhile, cook the rice covered for 20 min in one and a half times its volume of water.
    for_starch: true
  - fr: Hachez en salade les tomates et le reste des oignons, et servez-la avec la viande.
    en: Chop the tomatoes and remaining onion into a salad and serve it with the meat.
