title: {fr: Igname pilée sauce sésame, en: Pounded yam with sesame sauce}
summary:
  fr: Bœuf mijoté dans une sauce de sésame grillé, qui accompagne l’igname pilée dans le nord du pays.
  en: Beef simmered in a toasted sesame sauce, which goes with pounded yam in the north of the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: regional
keeps: 3
freezes: true
starch: {side: ng-pounded-yam, dish: {fr: Sauce sésame, en: Sesame sauce}, alternatives: [bj-pate-de-mais, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth tan, toppings: [meat]}
ingredients:
  - 450 g beef | en morceaux | in chunks
  - 130 g sesame_seeds
  - 3 tomato
  - 1 onion
  - 1 tbsp soumbala
  - 2 green_chilli optional
  - 1 l water
  - 1.2 kg yam for_starch
  - salt
steps:
  - fr: Mettez le bœuf dans l’eau salée avec l’oignon, les tomates et le soumbala écrasés. Laissez frémir 45 min sous un couvercle.
    en: Put the beef in the salted water with the crushed onion, tomatoes and locust beans. Simmer under a lid for 45 min.
  - fr: Pendant ce temps, faites blondir le sésame 4 min dans une poêle sèche et broyez-le jusqu’à ce qu’il rende son huile.
    en: Meanwhile, toast the sesame for 4 min in a dry pan and grind it until it gives up its oil.
  - fr: Délayez cette pâte dans la marmite, ajoutez les piments et cuisez 25 min à feu doux, jusqu’à ce que la viande soit tendre.
    en: Stir this paste into the pot, add the chillies and cook for 25 min on low, until the meat is tender.
  - fr: Pendant ce temps, pelez l’igname et faites-la bouillir 25 min en morceaux. Pilez-la 10 min, bien chaude, et servez-la sous la sauce.
    en: Meanwhile, peel the yam and boil it in pieces for 25 min. Pound it for 10 min while very hot and serve it under the sauce.
    for_starch: true
