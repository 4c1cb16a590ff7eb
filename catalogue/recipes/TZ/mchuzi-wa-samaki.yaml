title: {fr: Mchuzi wa samaki, en: Mchuzi wa samaki}
summary:
  fr: Darnes de thazard dans un curry acidulé à la mangue verte, le déjeuner des villes côtières.
  en: Kingfish steaks in a curry soured with green mango, lunch in the coastal towns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor]
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Mchuzi wa samaki, en: Mchuzi wa samaki}, alternatives: [tz-wali-wa-nazi, ke-ugali]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange, toppings: [fish_steak, chilli]}
ingredients:
  - 280 g rice for_starch
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 3 tomato | mixées | blended
  - 2 tsp curry_powder
  - 0.5 green_mango | pelée, en lamelles | peeled and sliced
  - 200 ml coconut_milk
  - 600 g kingfish | en darnes | in steaks
  - salt
steps:
  - fr: Faites suer l’oignon dans l’huile, ajoutez les tomates, le curry et la mangue verte, et laissez réduire 10 min.
    en: Sweat the onion in the oil, add the tomatoes, curry powder and green mango, and reduce for 10 min.
  - fr: Allongez avec le lait de coco, salez et déposez le thazard. Pochez 9 min sans remuer, jusqu’à ce que l’arête centrale se détache.
    en: Thin with the coconut milk, season and lay in the kingfish. Poach for 9 min without stirring, until the centre bone lifts out.
  - fr: Pendant ce temps, mettez le riz sur feu doux avec le double de son volume d’eau salée ; il lui faut 17 min, couvert. Servez-le sous la sauce.
    en: Meanwhile, put the rice over low heat with double its volume of salted water; it needs 17 min, covered. Serve it under the sauce.
    for_starch: true
