title: {fr: Bamya au berbéré, en: Bamya with berbere}
aliases: [tsebhi bamya, bamia]
summary:
  fr: Gombos mijotés à la tomate et au berbéré, dans la version sans viande des jours de jeûne.
  en: Okra stewed with tomato and berbere, in the meatless version for fasting days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Bamya au berbéré, en: Bamya with berbere}, alternatives: [et-injera, et-dabo]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: okra rust, toppings: [okra]}
ingredients:
  - 500 g okra | en tronçons | thickly sliced
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | râpées | grated
  - 2 tsp berbere
  - 3 clove garlic | pilé | crushed
  - 150 ml water
  - 6 injera for_starch
  - salt
steps:
  - fr: Saisissez les gombos et l’oignon dans l’huile 7 min à feu vif, jusqu’à ce qu’ils cessent de filer.
    en: Sear the okra and onion in the oil over high heat for 7 min, until no longer stringy.
  - fr: Ajoutez les tomates, le berbéré, l’ail, l’eau et du sel.
    en: Add the tomatoes, berbere, garlic, water and salt.
  - fr: Laissez compoter 14 min à feu doux en remuant le moins possible.
    en: Stew over low heat for 14 min, stirring as little as possible.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
