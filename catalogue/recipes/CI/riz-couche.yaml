title: {fr: Riz couché, en: Riz couché}
aliases: [riz de la veille]
summary:
  fr: Le riz qui a « dormi », réchauffé au matin dans un fond de sauce jusqu’à ce qu’il gratine.
  en: Rice that has “slept” overnight, reheated in a little sauce in the morning until it catches.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
advance:
  hours: 8
  fr: La veille, cuisez le riz 15 min à grande eau, égouttez-le, refroidissez-le vite et mettez-le au réfrigérateur dans l’heure.
  en: The night before, boil the rice in plenty of water for 15 min, drain it, cool it quickly and refrigerate it within the hour.
art: {vessel: pot, plating: pool, base: rice orange, toppings: [onion]}
ingredients:
  - 260 g rice
  - 3 tomato | écrasées | crushed
  - 1 onion | haché | chopped
  - 2 tbsp palm_oil
  - 0.5 tsp chilli_powder
  - salt
steps:
  - fr: Faites une sauce courte en cuisant l’oignon, les tomates et le piment 7 min dans l’huile de palme. Salez.
    en: Make a thick sauce by cooking the onion, tomatoes and chilli powder in the palm oil for 7 min. Season.
  - fr: Émiettez-y le riz froid et mélangez avec un trait d’eau.
    en: Crumble in the cold rice and mix with a splash of water.
  - fr: "Couvrez et laissez 8 min à feu moyen sans remuer : le riz doit être brûlant à cœur et le fond grésiller."
    en: "Cover and leave over medium heat for 8 min without stirring: the rice must be steaming right through and sizzling beneath."
  - fr: Grattez la croûte et partagez-la entre les assiettes.
    en: Scrape up the crust and share it between the plates.
