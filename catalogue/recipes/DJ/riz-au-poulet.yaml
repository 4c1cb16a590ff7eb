title: {fr: Riz au poulet à la cardamome, en: Cardamom chicken rice}
aliases: [skoudehkaris au poulet]
summary:
  fr: Riz et poulet cuits dans la même marmite avec tomate et épices entières, plus rapide et moins cher qu’à l’agneau.
  en: Rice and chicken cooked in one pot with tomato and whole spices, quicker and cheaper than with lamb.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
occasions: [friday]
keeps: 1
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice orange, toppings: [drumstick, potato]}
ingredients:
  - 800 g chicken | en morceaux | in pieces
  - 340 g basmati_rice
  - 2 onion | émincés | sliced
  - 2 potato | en quartiers | quartered
  - 3 tomato | râpées | grated
  - 3 clove garlic | pilé | crushed
  - 5 cardamom | gousses | pods
  - 3 cloves
  - 2 tsp cumin
  - 3 tbsp vegetable_oil
  - 600 ml water
  - salt
steps:
  - fr: Faites grésiller la cardamome et les clous de girofle dans l’huile, ajoutez les oignons et le poulet et laissez-les dorer 12 min.
    en: Sizzle the cardamom and cloves in the oil, add the onions and chicken and let them brown for 12 min.
  - fr: Mettez l’ail, le cumin, les tomates et les pommes de terre, puis l’eau. Salez franchement et cuisez 18 min à couvert.
    en: Put in the garlic, cumin, tomatoes and potatoes, then the water. Salt it well and cook under a lid for 18 min.
  - fr: Répartissez le riz lavé entre les morceaux. Refermez et laissez 20 min au plus petit feu, jusqu’à ce que le bouillon soit bu et le poulet cuit à l’os.
    en: Spread the washed rice between the pieces. Close again and leave for 20 min on the smallest flame, until the broth has gone and the chicken is cooked to the bone.
  - fr: Après 5 min de repos, renversez la marmite sur un grand plat.
    en: After a 5 min rest, tip the pot out onto a large dish.
