title: {fr: Fetir mechaltet, en: Feteer meshaltet}
aliases: [fiteer, fetir, فطير مشلتت]
summary:
  fr: Grande galette feuilletée au ghee, déchirée le matin à la campagne avec de la mélasse et du fromage salé.
  en: A great flaky round layered with ghee, torn up on country mornings with molasses and salty cheese.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 130
festive: true
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: basket, plating: beside, base: pie gold, sauce: smooth dark_brown, toppings: [cheese white]}
ingredients:
  - 500 g wheat_flour
  - 310 ml water
  - 1 tsp salt
  - 160 g ghee | fondu | melted
  - 120 g molasses
  - 160 g feta | à la place du mich, un fromage affiné en saumure | in place of mish, a cheese aged in brine
steps:
  - fr: Pétrissez la farine, le sel et l’eau 15 min. Partagez en boules de la taille du poing, enduisez-les de ghee et laissez-les 1 h.
    en: Knead the flour, salt and water for 15 min. Divide into fist-sized balls, coat with ghee and leave for 1 h.
  - fr: Étirez la première sur une table graissée jusqu’à la transparence, arrosez de ghee et repliez en carré.
    en: Stretch the first on a greased table until transparent, sprinkle with ghee and fold into a square.
  - fr: Étirez les suivantes de même, en enveloppant chaque fois le paquet précédent. Laissez reposer 15 min.
    en: Stretch the others in the same way, wrapping each round the previous parcel. Rest for 15 min.
  - fr: Aplatissez en disque de 1,5 cm, versez le reste du ghee et cuisez 20 min au four préchauffé à 250 °C, jusqu’à ce qu’il cloque et dore.
    en: Flatten to a 1.5 cm disc, pour on the remaining ghee and bake in a preheated oven at 250 °C for 20 min, until blistered and golden.
  - fr: Apportez-le entier, avec la mélasse et la feta.
    en: Bring it whole, with the molasses and feta.
