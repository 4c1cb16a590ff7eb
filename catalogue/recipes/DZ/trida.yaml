title: {fr: Trida, en: Trida}
aliases: [mkartfa, trida constantinoise, تريدة]
summary:
  fr: Minuscules carrés de pâte maison cuits à la vapeur et arrosés d’un bouillon d’agneau, plat de cérémonie de l’Est.
  en: Tiny squares of home-made pasta, steamed and soaked in lamb broth, a ceremonial dish of the east.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: regional
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: crown, base: macaroni cream, toppings: [meat, egg, chickpeas]}
ingredients:
  - 500 g fine_semolina
  - 40 g cornflour
  - 900 g lamb | en morceaux | in pieces
  - 2 onion | mixés | blended
  - 1 tin tinned_chickpeas | égouttés | drained
  - 3 egg
  - 2 tbsp smen
  - 1 tbsp vegetable_oil
  - 1 cinnamon_stick
  - 1 tsp white_pepper
  - 1 tsp salt | pour la pâte | for the dough
  - 1.5 tsp salt | pour le bouillon | for the broth
steps:
  - fr: Faites une pâte dure avec la semoule, du sel et un peu moins de la moitié de son poids d’eau. Après 30 min de repos, laminez-la à 1 mm avec la fécule, taillez des carrés de 1 cm et étalez-les sur un drap.
    en: Make a stiff dough from the semolina, salt and a little under half its weight of water. After a 30 min rest, roll it to 1 mm with the cornflour, cut 1 cm squares and spread them on a cloth.
  - fr: Faites revenir l’agneau 10 min dans le smen avec oignons, cannelle, poivre blanc et sel. Couvrez d’eau de trois doigts et laissez mijoter 1 h 20, en ajoutant les pois chiches vers la fin.
    en: Fry the lamb in the smen for 10 min with the onions, cinnamon, white pepper and salt. Cover with water by three fingers and simmer for 1 h 20, adding the chickpeas near the end.
  - fr: Pendant ce temps, enduisez d’huile les carrés secs au toucher et cuisez-les 30 min à la vapeur, en les mouillant et en les décollant à mi-parcours. Faites bouillir les œufs 10 min.
    en: Meanwhile, oil the squares once dry to the touch and steam for 30 min, wetting and separating them midway. Boil the eggs for 10 min.
  - fr: Versez du bouillon sur la trida, louche après louche, à feu doux pendant 10 min, jusqu’à ce qu’elle soit fondante.
    en: Ladle broth onto the trida little by little over low heat for 10 min, until meltingly soft.
  - fr: Garnissez d’agneau, de pois chiches et d’œufs coupés en deux.
    en: Garnish with the lamb, chickpeas and halved eggs.
