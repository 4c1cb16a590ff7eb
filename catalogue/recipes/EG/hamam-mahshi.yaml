title: {fr: Hamam mahchi, en: Hamam mahshi}
aliases: [pigeon farci au frik, حمام محشي]
summary:
  fr: Pigeons gonflés de blé vert, pochés puis dorés, que l’on sert aux jeunes mariés.
  en: Pigeons plump with green wheat, poached and then browned, traditionally served to newlyweds.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: rare
occasions: [ceremony]
keeps: 2
goes_with: [eg-salata-baladi, eg-salatet-tahina]
art: {vessel: plate, plating: crown, base: couscous khaki, toppings: [whole_chicken brown, leaves]}
ingredients:
  - 4 pigeon | vidés | drawn
  - 280 g freekeh
  - 80 g chicken_liver | haché | chopped
  - 2 onion
  - 3 tbsp ghee
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 4 cardamom | gousses | pods
  - salt
steps:
  - fr: Hachez la moitié des oignons et faites-les revenir 6 min dans un tiers du ghee avec le foie. Ajoutez le frik rincé, la cannelle, le poivre, du sel et de l’eau à hauteur ; cuisez 10 min.
    en: Chop half the onions and fry with the liver in a third of the ghee for 6 min. Add the rinsed freekeh, cinnamon, pepper, salt and water to cover; cook for 10 min.
  - fr: Farcissez les pigeons sans bourrer et fermez-les avec des piques.
    en: Stuff the pigeons without packing them and close with cocktail sticks.
  - fr: "Pochez-les 45 min dans de l’eau salée avec la cardamome et l’oignon restant : la farce doit être brûlante et le jus clair."
    en: "Poach for 45 min in salted water with the cardamom and remaining onion: the stuffing must be piping hot and the juices clear."
  - fr: Pendant ce temps, achevez le surplus de frik 20 min à couvert avec un peu de ce bouillon.
    en: Meanwhile, finish the spare freekeh for 20 min, covered, with a little of this broth.
  - fr: Essuyez les oiseaux, dorez-les 8 min de tous côtés dans le reste du ghee et posez-les sur le frik.
    en: Dry the birds, brown all over in the remaining ghee for 8 min and set them on the freekeh.
