title: {fr: Tocossado de peixe, en: Tocossado de peixe}
aliases: [tocoçado]
summary:
  fr: Poisson poché dans un bouillon acidulé de mangue verte, le repas léger des côtes de Nampula.
  en: Fish poached in a sour green mango broth, the light meal of the Nampula coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: regional
keeps: 2
starch: {side: tz-wali-mweupe, dish: {fr: Tocossado de peixe, en: Tocossado de peixe}, alternatives: [mz-xima, tz-wali-wa-nazi]}
art: {vessel: calabash, plating: beside, base: rice, sauce: clear orange, toppings: [fish_steak, fruit_cubes light_green]}
ingredients:
  - 700 g kingfish | en darnes | in steaks
  - 1 green_mango
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 2 bird_chilli optional
  - 1 tbsp vegetable_oil
  - 450 ml water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Pelez la mangue verte et taillez-la en lamelles.
    en: Peel the green mango and cut it into slivers.
  - fr: Faites-la bouillir 10 min dans l’eau avec les tomates, l’oignon, les piments, l’huile et du sel. Ajoutez le thazard et pochez-le 10 min.
    en: Boil it for 10 min in the water with the tomatoes, onion, chillies, oil and salt. Add the kingfish and poach for 10 min.
  - fr: Pendant ce temps, cuisez le riz 17 min dans une autre casserole couverte, avec deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice for 17 min in another pan, covered, with twice its volume of salted water.
    for_starch: true
  - fr: Écrasez un peu la mangue pour aciduler le bouillon.
    en: Crush the mango a little to sour the broth.
