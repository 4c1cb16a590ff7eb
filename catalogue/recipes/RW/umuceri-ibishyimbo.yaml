title: {fr: Riz et haricots au céleri, en: Rice and beans with celery}
aliases: [umuceri n’ibishyimbo, ibishyimbo]
summary:
  fr: Haricots en sauce au poireau, à la carotte et au céleri, le repas de midi le plus courant à Kigali.
  en: Beans in a sauce of leek, carrot and celery, the commonest midday meal in Kigali.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: tz-wali-mweupe, dish: {fr: Haricots au céleri, en: Beans with celery}, alternatives: [rw-kawunga, rw-ibijumba, rw-ubugali]}
advance:
  hours: 8
  fr: Faites gonfler les haricots rouges toute la nuit dans une grande cuvette d’eau.
  en: Let the kidney beans swell all night in a big basin of water.
art: {vessel: clay, plating: beside, base: rice, sauce: beans rust, toppings: [avocado]}
ingredients:
  - 260 g kidney_beans
  - 3 tbsp vegetable_oil
  - 1 leek | émincé | sliced
  - 1 carrot | en dés | diced
  - 3 sprig celery | haché | chopped
  - 2 tbsp tomato_paste
  - 1 avocado optional
  - 300 g rice for_starch
  - salt
steps:
  - fr: Égouttez les haricots et faites-les bouillir fort 10 min dans une eau propre, puis 55 min à feu doux, jusqu’à ce qu’ils soient farineux à cœur.
    en: Drain the beans and boil them hard in clean water for 10 min, then simmer for 55 min, until floury in the middle.
  - fr: Faites fondre le poireau, la carotte et le céleri 7 min dans l’huile, puis laissez-y foncer le concentré de tomate 1 min.
    en: Soften the leek, carrot and celery in the oil for 7 min, then let the tomato purée darken in it for 1 min.
  - fr: Ajoutez les haricots, du sel et assez de leur eau pour les affleurer. Laissez mijoter 18 min et servez avec l’avocat en quartiers.
    en: Add the beans, salt and enough of their water to come level with them. Simmer for 18 min and serve with the avocado in wedges.
  - fr: Pendant ce temps, rincez le riz et cuisez-le 18 min à l’étouffée, avec deux fois son volume d’eau salée.
    en: Meanwhile, rinse the rice and cook it in a covered pan for 18 min, with twice its volume of salted water.
    for_starch: true
