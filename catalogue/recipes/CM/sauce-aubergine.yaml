title: {fr: Sauce d’aubergines et plantain, en: Garden egg sauce with plantain}
aliases: [njakatu sauce, njacatu stew]
summary:
  fr: Petites aubergines écrasées dans une friture de tomate au poisson fumé, un plat un peu amer du Nord-Ouest.
  en: Garden eggs crushed into fried tomato with smoked fish, a faintly bitter dish from the North-West.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Sauce d’aubergines, en: Garden egg sauce}, alternatives: [ci-igname-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: tubers yellow, sauce: chunky rust, toppings: [aubergine cream, smoked_fish]}
ingredients:
  - 10 african_aubergine
  - 200 g smoked_fish
  - 1 tbsp ground_crayfish
  - 3 tomato
  - 1 onion
  - 2 country_onion
  - 10 g ginger
  - 3 tbsp palm_oil
  - 5 green_plantain for_starch
  - salt
steps:
  - fr: Couvrez d’eau les aubergines entières et faites-les bouillir 20 min.
    en: Cover the whole aubergines with water and boil them for 20 min.
  - fr: Pendant ce temps, faites bouillir les plantains pelés 30 min à l’eau salée. Égouttez-les au moment de servir.
    en: Meanwhile, boil the peeled plantains for 30 min in salted water. Drain them when you are ready to serve.
    for_starch: true
  - fr: Retirez les aubergines en gardant leur eau. Pelez-les et écrasez-les à la fourchette.
    en: Take out the aubergines, keeping their water. Skin them and mash with a fork.
  - fr: Faites frire l’oignon et les tomates hachés 7 min dans l’huile de palme avec les graines de rondelle et le gingembre râpés.
    en: Fry the chopped onion and tomatoes for 7 min in the palm oil with the grated ginger and country onion.
  - fr: Ajoutez la purée d’aubergines, le poisson fumé sans arêtes, la poudre de crevettes et une louche d’eau de cuisson, salez et laissez mijoter 8 min.
    en: Add the mashed aubergines, boned smoked fish, ground crayfish and a ladle of cooking water, season and simmer for 8 min.
