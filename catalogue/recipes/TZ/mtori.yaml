title: {fr: Mtori, en: Mtori}
summary:
  fr: Velouté chagga de bananes vertes au bœuf, servi au petit-déjeuner et aux femmes qui viennent d’accoucher.
  en: A smooth Chagga soup of green bananas and beef, served at breakfast and to women after childbirth.
type: soup
meals: [breakfast, dinner]
servings: 4
minutes: 115
frequency: regional
keeps: 2
art: {vessel: bowl, plating: pool, sauce: creamy beige, toppings: [meat, butter]}
ingredients:
  - 550 g beef_on_bone
  - 1.7 l water
  - 8 green_banana | pelées, en rondelles | peeled and sliced
  - 1 potato | en dés | diced
  - 1 onion | haché | chopped
  - 20 g butter
  - salt
steps:
  - fr: Cuisez le bœuf 1 h 15 à couvert dans l’eau salée, puis sortez-le et désossez-le.
    en: Cook the beef, covered, in the salted water for 1 h 15, then lift it out and bone it.
  - fr: Dans son jus, faites bouillir les bananes vertes, la pomme de terre et l’oignon 25 min.
    en: In its liquid, boil the green bananas, potato and onion for 25 min.
  - fr: Battez au fouet ou mixez, en ajoutant de l’eau chaude si la cuillère tient debout.
    en: Whisk or blend smooth, adding hot water if a spoon stands up in it.
  - fr: Remettez la viande coupée menu, faites fondre le beurre et servez aussitôt, car la soupe fige.
    en: Return the meat, cut small, melt in the butter and serve at once, as the soup sets.
