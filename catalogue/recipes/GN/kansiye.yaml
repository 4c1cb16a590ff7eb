title: {fr: Kansiyé, en: Kansiye}
summary:
  fr: La sauce d’arachide des Soussou, ici en ragoût épais de bœuf rissolé au thym et au girofle, servie à midi.
  en: The Susu peanut sauce, here a thick stew of browned beef with thyme and clove, served at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: everyday
keeps: 3
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: ci-riz-blanc, dish: {fr: Kansiyé, en: Kansiye}, alternatives: [gn-fonio-nature, gn-riz-etuve]}
art: {vessel: calabash, plating: beside, base: rice, sauce: smooth brown, toppings: [meat], finish: herbs}
ingredients:
  - 500 g beef | en petits cubes | in small cubes
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 clove garlic | haché | chopped
  - 3 sprig thyme
  - 2 cloves | pilés | pounded
  - 4 tomato | mixées | puréed
  - 70 g peanut_paste
  - 2 tbsp parsley optional | haché | chopped
  - 400 g rice for_starch
  - salt
steps:
  - fr: Saisissez le bœuf 8 min dans l’huile très chaude. Ajoutez les oignons, l’ail, le thym et le girofle, et laissez cuire 5 min.
    en: Sear the beef for 8 min in the very hot oil. Add the onions, garlic, thyme and cloves, and cook for 5 min.
  - fr: Versez les tomates et autant d’eau, salez et braisez 45 min à couvert.
    en: Add the tomatoes and as much water again, season and braise under a lid for 45 min.
  - fr: Liez avec la pâte d’arachide allongée d’eau chaude et laissez 20 min à feu doux, jusqu’à ce que la sauce enrobe la viande.
    en: Thicken with the peanut paste, let down with hot water, and leave on low heat for 20 min, until the sauce clings to the meat.
  - fr: Pendant ce temps, faites cuire le riz 12 min à gros bouillons dans de l’eau salée et égouttez-le.
    en: Meanwhile, fast-boil the rice in salted water for 12 min and drain it.
    for_starch: true
  - fr: Ajoutez le persil au ragoût en servant.
    en: Add the parsley to the stew as you serve.
