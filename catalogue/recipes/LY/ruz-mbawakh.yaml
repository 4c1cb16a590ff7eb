title: {fr: Ruz mbawakh, en: Libyan steamed rice}
aliases: [ruz imbawakh, riz vapeur libyen, رز مبوخ]
summary:
  fr: Riz cuit à la vapeur d’un ragoût de poulet, puis arrosé de sa sauce, pour le déjeuner en famille.
  en: Rice steamed over a chicken stew and then bathed in its sauce, for the family lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: everyday
keeps: 1
goes_with: [ly-shahi-cacahuetes]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [drumstick, carrot, chickpeas, raisin]}
ingredients:
  - 340 g rice
  - 800 g chicken | en morceaux | in pieces
  - 3 onion | émincés | sliced
  - 2 carrot | en tronçons | in chunks
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 40 g raisins optional
  - 3 tbsp tomato_paste
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 2 tbsp ghee
  - 1.3 l water
  - salt
steps:
  - fr: Faites tremper le riz 25 min dans de l’eau très chaude.
    en: Soak the rice in very hot water for 25 min.
  - fr: Pendant ce temps, dorez le poulet et les oignons 10 min dans la moitié du ghee. Ajoutez baharat, concentré de tomate, sel et l’eau mesurée.
    en: Meanwhile, brown the chicken and onions in half the ghee for 10 min. Add the baharat, tomato purée, salt and measured water.
  - fr: Égouttez le riz dans le panier vapeur, posez-le sur le ragoût et laissez cuire à couvert 25 min.
    en: Drain the rice into the steamer basket, set it over the stew and cook, covered, for 25 min.
  - fr: Arrosez-le d’une louche de sauce, ajoutez carottes, pois chiches et raisins secs en dessous et poursuivez 30 min, jusqu’à ce que le riz soit tendre et le jus du poulet clair.
    en: Wet it with a ladle of sauce, add the carrots, chickpeas and raisins below and continue for 30 min, until the rice is tender and the chicken juices run clear.
  - fr: Lustrez le riz du ghee restant, mouillez-le de sauce et versez le ragoût au centre.
    en: Toss the rice with the remaining ghee, moisten with sauce and spoon the stew into the centre.
