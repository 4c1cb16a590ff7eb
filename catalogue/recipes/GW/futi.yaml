title: {fr: Futi, en: Futi}
aliases: [fúti]
summary:
  fr: Le riz peul de l’est du pays, mêlé de gombo battu, de poisson fumé pilé et d’huile de palme, mangé dès le matin.
  en: The Fula rice of the east, mixed with beaten okra, pounded smoked fish and palm oil, eaten from the morning on.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 40
frequency: regional
keeps: 1
same_as: gn-lafidi
art: {vessel: calabash, plating: beside, base: rice, sauce: okra green orange, toppings: [smoked_fish]}
ingredients:
  - 380 g rice
  - 250 g okra | équeutés | trimmed
  - 2 african_aubergine | en quartiers | quartered
  - 100 g smoked_fish | sans peau ni arêtes | skinned and boned
  - 2 tbsp soumbala
  - 2 bird_chilli optional
  - 3 tbsp palm_oil
  - salt
steps:
  - fr: Mettez le riz à cuire 20 min à couvert, sur feu doux, dans deux fois son volume d’eau salée.
    en: Put the rice on to cook for 20 min, covered, over low heat in twice its volume of salted water.
  - fr: Pendant ce temps, faites bouillir les gombos et les aubergines 15 min, égouttez-les et écrasez-les avec du sel.
    en: Meanwhile, boil the okra and aubergines for 15 min, drain them and mash with salt.
  - fr: Chauffez le poisson fumé et le soumbala 5 min dans une poêle sèche, puis pilez-les en poudre avec les piments.
    en: Heat the smoked fish and locust beans in a dry pan for 5 min, then pound them to a powder with the chillies.
  - fr: Couvrez le riz de la purée, puis de la poudre, et arrosez d’huile de palme chaude. On mélange dans le plat.
    en: Cover the rice with the mash, then the powder, and pour on the palm oil, warmed. It is mixed in the dish.
