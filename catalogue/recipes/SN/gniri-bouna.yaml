title: {fr: Gniri bouna, en: Gniri bouna}
aliases: [ñiiri bunaa, niiri bouna]
summary:
  fr: Semoule de maïs cuite avec du poisson séché, du niébé et de l’arachide, un plat familial de la vallée du fleuve.
  en: Maize grits cooked with dried fish, black-eyed beans and peanuts, a family dish of the river valley.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: regional
keeps: 2
art: {vessel: clay, plating: crown, base: couscous gold, toppings: [smoked_fish, beans cream, chilli]}
ingredients:
  - 100 g black_eyed_peas
  - 1.6 l water
  - 100 g dried_fish
  - 1 onion | haché | chopped
  - 1 tbsp soumbala
  - 1 scotch_bonnet optional
  - 80 g peanut_flour
  - 300 g maize_grits
  - 1 tbsp ghee
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à gros bouillons dans l’eau, puis couvrez et laissez mijoter 20 min à feu doux.
    en: Boil the black-eyed beans hard in the water for 10 min, then cover and simmer on low heat for 20 min.
  - fr: Pendant ce temps, ramollissez le poisson séché 15 min à l’eau chaude, ôtez ses arêtes et pilez-le avec l’oignon et le soumbala.
    en: Meanwhile, soften the dried fish in hot water for 15 min, bone it and pound it with the onion and locust beans.
  - fr: Ajoutez cette pâte, la poudre d’arachide et le piment entier dans la marmite ; cuisez 15 min à demi couvert.
    en: Add this paste, the ground peanuts and the whole Scotch bonnet to the pot; cook, half covered, for 15 min.
  - fr: Sortez le piment, salez et versez la semoule de maïs en tournant. Laissez cuire à couvert 30 min à feu très doux en remuant parfois, jusqu’à ce qu’elle soit tendre et se tienne. Ajoutez un peu d’eau chaude si elle sèche trop tôt.
    en: Take out the chilli, season and stir in the maize grits. Cook, covered, for 30 min on very low heat, stirring occasionally, until tender and holding together. Add a little hot water if they dry out too soon.
  - fr: Arrosez de ghee fondu dans le plat.
    en: Drizzle with melted ghee in the dish.
