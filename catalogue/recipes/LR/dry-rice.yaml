title: {fr: Dry rice, en: Dry rice and fish}
summary:
  fr: Riz sans sauce, mêlé de gombo, de poisson fumé et d’huile rouge, pour les matins et les soirs pressés.
  en: Rice with no sauce, mixed with okra, smoked fish and red oil, for hurried mornings and evenings.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [smoked_fish, okra, chilli]}
ingredients:
  - 320 g rice
  - 200 g smoked_fish | sans arêtes | boned
  - 8 okra
  - 2 african_aubergine | en quartiers | quartered
  - 1 scotch_bonnet optional
  - 1 onion | haché | chopped
  - 3 tbsp palm_oil
  - 650 ml water
  - salt
steps:
  - fr: Portez le riz à ébullition dans l’eau salée et posez dessus gombos, aubergines, piment et poisson fumé. Couvrez et laissez cuire 18 min à feu doux.
    en: Bring the rice to the boil in the salted water and lay the okra, garden eggs, Scotch bonnet and smoked fish on top. Cook, covered, for 18 min on low.
  - fr: Retirez les légumes et écrasez-les avec l’oignon cru.
    en: Lift off the vegetables and mash them with the raw onion.
  - fr: Remettez-les dans le riz avec l’huile de palme et brassez en effeuillant le poisson.
    en: Return them to the rice with the palm oil and toss, flaking the fish as you go.
