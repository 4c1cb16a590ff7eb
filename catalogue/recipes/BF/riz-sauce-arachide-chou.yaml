title: {fr: Riz sauce arachide au chou, en: Rice with peanut and cabbage sauce}
summary:
  fr: Le riz-sauce des gargotes de midi, dans sa version sans viande, au chou et à l’aubergine locale.
  en: The rice and sauce of lunchtime eateries, in its meatless version with cabbage and garden eggs.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce arachide au chou, en: Peanut and cabbage sauce}, alternatives: [bf-to-de-mais, gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy caramel, toppings: [cabbage, aubergine cream]}
ingredients:
  - 130 g peanut_paste
  - 450 g cabbage | en quartiers | in wedges
  - 4 african_aubergine
  - 1 onion | haché | chopped
  - 2 tbsp tomato_paste
  - 1 tbsp soumbala
  - 1 l water
  - 360 g rice for_starch
  - salt
steps:
  - fr: Fouettez la pâte d’arachide et le concentré de tomate dans l’eau. Ajoutez l’oignon et le soumbala et faites bouillir 15 min, jusqu’à ce que l’écume tombe.
    en: Whisk the peanut paste and tomato purée into the water. Add the onion and locust beans and boil for 15 min, until the foam subsides.
  - fr: Plongez-y le chou et les aubergines incisées en croix. Salez et cuisez 25 min à feu doux.
    en: Lower in the cabbage and the aubergines, each cut with a cross. Season and cook on low for 25 min.
  - fr: Pendant ce temps, portez le riz à ébullition dans une fois et demie son volume d’eau salée, puis cuisez-le 18 min à couvert, à feu doux.
    en: Meanwhile, bring the rice to the boil in one and a half times its volume of salted water, then cook it, covered, for 18 min on low.
    for_starch: true
  - fr: Donnez à chacun du chou et une aubergine, puis la sauce.
    en: Give everyone some cabbage and an aubergine, then the sauce.
