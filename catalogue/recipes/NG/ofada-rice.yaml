title: {fr: Riz ofada et ayamase, en: Ofada rice with ayamase}
aliases: [ayamase, designer stew, ofada stew]
summary:
  fr: Sauce de poivrons verts longuement frite avec abats et œufs, servie sur du riz de pays aux fêtes yorubas.
  en: Long-fried green pepper sauce with assorted meats and eggs, served on local rice at Yoruba parties.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
goes_with: [ng-dodo]
starch: {side: ng-white-rice, dish: {fr: Ayamase, en: Ayamase}, alternatives: [ng-boiled-yam, cm-plantains-bouillis]}
art: {vessel: leaf, plating: beside, base: rice cream, sauce: chunky khaki gold, toppings: [egg, meat]}
ingredients:
  - 500 g short_grain_rice for_starch | ofada si possible | ofada if possible
  - 400 g beef | en dés | diced
  - 300 g tripe | nettoyées, en dés | cleaned and diced
  - 6 green_pepper
  - 2 scotch_bonnet | verts | green
  - 2 onion
  - 120 ml palm_oil
  - 2 tbsp soumbala | iru | iru
  - 2 tbsp ground_crayfish
  - 6 egg
  - salt
steps:
  - fr: Faites cuire les tripes et le bœuf 1 h 15 à l’eau salée. Durcissez les œufs à part et écalez-les.
    en: Simmer the tripe and beef in salted water for 1 h 15. Hard-boil the eggs separately and shell them.
  - fr: Hachez au mixeur les poivrons verts, les piments et les oignons, puis égouttez-les dans une passoire fine.
    en: Pulse the green peppers, Scotch bonnets and onions in a blender, then drain in a fine sieve.
  - fr: Chauffez l’huile de palme 8 min à feu doux dans une cocotte couverte, fenêtre ouverte et sans vous éloigner. Éteignez et attendez 10 min avant d’ouvrir ; elle aura pâli.
    en: Heat the palm oil in a covered pot over low heat for 8 min, with a window open and without leaving it. Turn off and wait 10 min before uncovering; it will have paled.
  - fr: Rallumez à feu moyen et faites-y frire le soumbala et les poivrons 20 min. Ajoutez les viandes égouttées, la poudre de crevettes et les œufs, salez et cuisez 10 min, jusqu’à ce que l’huile surnage.
    en: Return to medium heat and fry the locust beans and peppers in it for 20 min. Add the drained meats, ground crayfish and eggs, season and cook for 10 min, until the oil floats.
  - fr: Pendant ce temps, lavez le riz à plusieurs eaux, faites-le bouillir 20 min à grande eau salée et égouttez-le. Nappez-le de sauce.
    en: Meanwhile, wash the rice several times, boil it in plenty of salted water for 20 min and drain. Spoon the sauce over it.
    for_starch: true
