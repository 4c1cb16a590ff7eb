title: {fr: Riz sauce fakou, en: Rice with fakou sauce}
aliases: [faccou, fakou, sauce noire]
summary:
  fr: Sauce sombre de corète séchée, au mouton et au poisson fumé, servie aux invités le long du fleuve.
  en: A dark sauce of dried jute leaves with mutton and smoked fish, served to guests along the river.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: everyday
keeps: 2
freezes: true
goes_with: [ne-lemou-hari]
starch: {side: ci-riz-blanc, dish: {fr: Sauce fakou, en: Fakou sauce}, alternatives: [ne-touwo-de-mil, ne-touwo-de-mais, ng-tuwo-shinkafa]}
art: {vessel: enamel, plating: beside, base: rice, sauce: smooth black gold, toppings: [meat, smoked_fish]}
ingredients:
  - 600 g lamb | en morceaux | in pieces
  - 50 g dried_jute_leaves
  - 100 g smoked_fish | sans arêtes | boned
  - 3 tbsp ghee
  - 1 onion | haché | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp soumbala
  - 0.5 tsp black_pepper
  - 1 l water | pour la sauce | for the sauce
  - 340 g rice for_starch
  - salt
steps:
  - fr: Faites revenir le mouton, l’oignon et le poivre 10 min dans la moitié du ghee. Ajoutez les tomates et le soumbala et laissez-les fondre 8 min.
    en: Fry the lamb, onion and black pepper in half the ghee for 10 min. Add the tomatoes and locust beans and let them cook down for 8 min.
  - fr: Émiettez et tamisez la corète séchée, puis frottez-la avec le reste du ghee, ce qui l’empêche de filer.
    en: Crumble and sift the dried jute leaves, then rub them with the remaining ghee, which stops them turning slimy.
  - fr: Versez l’eau sur la viande, ajoutez la corète et le poisson fumé, salez et laissez mijoter 1 h 15, jusqu’à obtenir une sauce presque noire.
    en: Pour the water over the meat, add the leaves and smoked fish, season and simmer for 1 h 15, until nearly black.
  - fr: Pendant ce temps, cuisez le riz 20 min à l’étouffée dans deux fois son volume d’eau salée, pour le servir sous la sauce.
    en: Meanwhile, cook the rice tightly covered in twice its volume of salted water for 20 min, to serve under the sauce.
    for_starch: true
