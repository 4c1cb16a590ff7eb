title: {fr: Steak sauce monkey gland, en: Monkey gland steak}
summary:
  fr: Steak sous une sauce aigre-douce au chutney, classique des grills de Johannesburg, qui n’a de singe que le nom.
  en: Steak under a sweet-sharp chutney sauce, a Johannesburg steakhouse classic with no monkey in it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: tubers gold, sauce: onion crimson, toppings: [chop dark_brown]}
ingredients:
  - 4 beef_steak
  - 900 g potato | grenailles | baby
  - 1 onion
  - 2 clove garlic
  - 4 tbsp chutney
  - 3 tbsp ketchup
  - 2 tbsp worcestershire_sauce
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites bouillir les pommes de terre 18 min dans leur peau.
    en: Boil the potatoes in their skins for 18 min.
  - fr: Pendant ce temps, faites fondre l’oignon et l’ail hachés dans la moitié de l’huile. Ajoutez le chutney, le ketchup, la sauce Worcestershire et un peu d’eau et laissez épaissir 8 min.
    en: Meanwhile, soften the chopped onion and garlic in half the oil. Add the chutney, ketchup, Worcestershire sauce and a little water and thicken for 8 min.
  - fr: Salez les steaks et saisissez-les 3 min par face dans le reste d’huile, à feu vif.
    en: Salt the steaks and sear them in the remaining oil over high heat for 3 min a side.
  - fr: Versez leur jus dans la sauce, nappez-les et servez avec les pommes de terre.
    en: Tip their juices into the sauce, pour it over them and serve with the potatoes.
