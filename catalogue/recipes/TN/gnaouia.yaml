title: {fr: Gnaouia, en: Gnaouia}
aliases: [ganaouia, marqa gnawiya, قناوية]
summary:
  fr: Ragoût d’agneau aux tout petits gombos, attendu chaque fin d’été à Tunis.
  en: A lamb stew with tiny okra, awaited at the end of every summer in Tunis.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
goes_with: [tn-slata-tounsia]
starch: {side: dz-baguette, dish: {fr: Gnaouia, en: Gnaouia}, alternatives: [ma-pain-rond]}
art: {vessel: clay, plating: beside, base: baguette, sauce: okra rust, toppings: [okra, meat]}
ingredients:
  - 650 g lamb
  - 450 g okra | très petits | very small
  - 2 onion | émincés | sliced
  - 3 tomato | concassées | chopped
  - 1 tbsp tomato_paste
  - 2 tsp harissa optional
  - 2 tsp tabil
  - 1 tbsp vinegar
  - 3 tbsp olive_oil
  - 550 ml water
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Taillez en cône le pédoncule des gombos, faites-les sauter 4 min dans l’huile et retirez-les.
    en: Pare the okra stems into cones, fry the pods in the oil for 4 min and remove them.
  - fr: Colorez l’agneau et les oignons 10 min dans la même cocotte avec le tabil. Ajoutez tomates, concentré, harissa, sel et eau, et laissez cuire à couvert 55 min à feu doux.
    en: Brown the lamb and onions in the same pot for 10 min with the tabil. Add the tomatoes, tomato purée, harissa, salt and water, and cook, covered, for 55 min over low heat.
  - fr: Remettez les gombos avec le vinaigre et cuisez 20 min sans y mettre la cuillère, pour qu’ils restent entiers.
    en: Return the okra with the vinegar and cook for 20 min without putting a spoon in, so that they stay whole.
  - fr: Faites glisser doucement dans un plat creux.
    en: Slide gently into a deep dish.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
