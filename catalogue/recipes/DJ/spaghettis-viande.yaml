title: {fr: Spaghettis sauce cabri, en: Spaghetti with goat sauce}
aliases: [baasto]
summary:
  fr: Pâtes sous une sauce tomate épaisse où a mijoté du cabri, le déjeuner qui alterne avec le riz.
  en: Pasta under a thick tomato sauce in which goat has simmered, the lunch that takes turns with rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: so-baasto-cad, dish: {fr: Sauce au cabri, en: Goat sauce}, alternatives: [mu-riz-blanc]}
art: {vessel: plate, plating: beside, base: noodles, sauce: chunky red, toppings: [meat, banana]}
ingredients:
  - 500 g goat | en petits morceaux | in small pieces
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 2 tsp xawaash
  - 3 tbsp tomato_paste
  - 2 tomato | râpées | grated
  - 1 carrot | râpée | grated
  - 3 clove garlic | pilé | crushed
  - 500 ml water
  - 2 banana optional
  - 350 g spaghetti for_starch
  - salt
steps:
  - fr: Faites attacher la viande de chèvre et les oignons 10 min dans l’huile, puis poudrez de xawaash.
    en: Let the goat and onions catch in the oil for 10 min, then dust with the xawaash.
  - fr: Ajoutez le concentré de tomate, les tomates, la carotte, l’ail, l’eau et du sel. Couvrez et laissez 1 h 10 à feu doux, jusqu’à ce que la viande se détache et que la sauce soit lourde.
    en: Add the tomato purée, tomatoes, carrot, garlic, water and salt. Cover and leave on low heat for 1 h 10, until the meat comes away and the sauce is heavy.
  - fr: Pendant ce temps, vers la fin, faites bouillir les spaghettis 10 min à l’eau salée et répartissez-les dans les assiettes.
    en: Meanwhile, towards the end, boil the spaghetti in salted water for 10 min and share it between the plates.
    for_starch: true
  - fr: Servez la sauce bien chaude, avec un morceau de banane pour chacun.
    en: Serve the sauce very hot, with a piece of banana for everyone.
