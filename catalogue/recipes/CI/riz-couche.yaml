title: {fr: Riz couché, en: Riz couché}
aliases: [riz de la veille]
summary:
  fr: Le riz qui a « dormi », réchauffé au matin dans un fond de sauce jusqu’à ce qu’il gratine.
  en: Rice that has “slept” overnight, reheated in a little sauce in the morning until it catches.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
art: {vessel: pot, plating: pool, base: rice orange, toppings: [onion]}
ingredients:
  - 260 g rice
  - 3 tomato | écrasées | crushed
  - 1 onion | haché | chopped
  - 2 tbsp palm_oil
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Faites bouillir le riz 15 min à grande eau, égouttez-le et étalez-le 10 min sur un plateau. Un reste de la veille, mis au réfrigérateur dans l’heure, vous épargne cette étape.
    en: Boil the rice in plenty of water for 15 min, drain it and spread it on a tray for 10 min. Last night’s rice, refrigerated within the hour, saves you this step.
  - fr: Faites une sauce courte en cuisant l’oignon, les tomates et le piment 7 min dans l’huile de palme. Salez.
    en: Make a thick sauce by cooking the onion, tomatoes and chilli powder in the palm oil for 7 min. Season.
  - fr: Émiettez-y le riz et mélangez avec un trait d’eau.
    en: Crumble in the rice and mix with a splash of water.
  - fr: "Couvrez et laissez 8 min à feu moyen sans remuer : le riz doit être brûlant à cœur et le fond grésiller."
    en: "Cover and leave over medium heat for 8 min without stirring: the rice must be steaming right through and sizzling beneath."
  - fr: Grattez la croûte et partagez-la entre les assiettes.
    en: Scrape up the crust and share it between the plates.
