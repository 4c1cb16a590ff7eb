title: {fr: Macabo râpé sauce d’arachide, en: Grated cocoyam with groundnut sauce}
aliases: [kouakoukou, macabo râpé]
summary:
  fr: Quenelles de macabo cuites en feuilles puis noyées de sauce d’arachide, un classique des cantines de rue.
  en: Cocoyam dumplings steamed in leaves then drowned in peanut sauce, a street canteen classic.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: enamel, plating: pool, sauce: creamy tan, toppings: [roll beige, small_fish]}
ingredients:
  - 1.2 kg cocoyam
  - 3 banana_leaf
  - 140 g roasted_peanuts
  - 60 g dried_small_fish
  - 2 tomato
  - 1 leek
  - 2 clove garlic
  - 2 tbsp palm_oil
  - 750 ml water
  - 1.5 tsp salt
steps:
  - fr: Épluchez et râpez le macabo, les mains gantées, puis fouettez-le avec les deux tiers du sel et la moitié de l’huile de palme.
    en: Peel and grate the cocoyam with gloved hands, then whip it with two thirds of the salt and half the palm oil.
  - fr: Roulez des quenelles de pâte dans les feuilles de bananier assouplies à la flamme et cuisez-les 55 min à la vapeur, jusqu’à ce qu’elles soient fermes à cœur.
    en: Roll dumplings of paste in the flame-softened banana leaves and steam for 55 min, until firm right through.
  - fr: Pendant ce temps, étêtez et rincez les petits poissons séchés, puis faites-les revenir 5 min dans le reste d’huile avec le poireau et les tomates émincés.
    en: Meanwhile, remove the heads from the small dried fish, rinse them, then fry for 5 min in the remaining oil with the sliced leek and tomatoes.
  - fr: Pendant ce temps, mixez aussi les arachides avec l’ail et l’eau. Versez sur les poissons, ajoutez le reste du sel et laissez épaissir 25 min à feu doux, en remuant.
    en: Meanwhile, also blend the peanuts with the garlic and water. Pour over the fish, add the remaining salt and thicken for 25 min over low heat, stirring.
  - fr: Déroulez les quenelles, coupez-les en tronçons et couvrez-les de sauce.
    en: Unroll the dumplings, cut them into chunks and cover with sauce.
