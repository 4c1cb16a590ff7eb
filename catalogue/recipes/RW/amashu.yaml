title: {fr: Chou aux haricots et kawunga, en: Cabbage and beans with kawunga}
aliases: [amashu n’ibishyimbo, amashu]
summary:
  fr: Un chou émincé qui allonge les haricots de la veille, le dîner vite fait des petits budgets.
  en: Shredded cabbage stretching yesterday’s beans, the quick dinner of small budgets.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
starch: {side: rw-kawunga, dish: {fr: Chou aux haricots, en: Cabbage and beans}, alternatives: [rw-ibijumba, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: beans tan, toppings: [cabbage, carrot]}
ingredients:
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 500 g cabbage | en lanières | shredded
  - 1 carrot | râpée | grated
  - 2 tomato | en dés | diced
  - 1 tin tinned_kidney_beans | ou haricots cuits la veille | or beans cooked the day before
  - 850 ml water for_starch | pour le kawunga | for the kawunga
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Chauffez l’huile et faites-y sauter l’oignon, le chou et la carotte 6 min, jusqu’à ce que le tas ait réduit de moitié.
    en: Heat the oil and toss the onion, cabbage and carrot in it for 6 min, until the heap has shrunk by half.
  - fr: Ajoutez les tomates, les haricots égouttés et du sel. Couvrez et laissez 14 min à feu doux, avec un trait d’eau si cela attache.
    en: Add the tomatoes, drained beans and salt. Cover and leave for 14 min on low heat, with a dash of water if it catches.
  - fr: "Pendant ce temps, montez le kawunga : versez la farine de maïs dans l’eau bouillante et retournez-la sans relâche 14 min."
    en: "Meanwhile, make the kawunga: tip the maize flour into the boiling water and keep turning it for 14 min."
    for_starch: true
