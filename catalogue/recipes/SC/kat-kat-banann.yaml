title: {fr: Kat-kat banann, en: Kat-kat banann}
aliases: [katkat de banane]
summary:
  fr: Bananes vertes et maquereau cuits en couches dans le coco au gingembre, un vieux plat familial des îles.
  en: Green bananas and mackerel cooked in layers in gingery coconut, an old family dish of the islands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
art: {vessel: pot, plating: pool, sauce: creamy beige, toppings: [plantain cream, fish_steak grey], finish: herbs}
ingredients:
  - 8 green_banana
  - 650 g mackerel | en filets | filleted
  - 350 ml coconut_milk
  - 1 onion | haché | chopped
  - 3 clove garlic
  - 20 g ginger
  - 4 sprig thyme
  - 1 cinnamon_stick
  - 350 ml water
  - salt
steps:
  - fr: Épluchez les bananes vertes et coupez chacune en quatre. Écrasez l’ail et le gingembre avec du sel et frottez-en le maquereau.
    en: Peel the green bananas and cut each into four. Crush the garlic and ginger with salt and rub over the mackerel.
  - fr: Mettez les bananes dans une marmite avec l’oignon, le thym, la cannelle et l’eau, et laissez cuire à couvert 15 min à bon feu.
    en: Put the bananas in a pot with the onion, thyme, cinnamon and water, and cook, covered, for 15 min over a brisk heat.
  - fr: Étendez le poisson dessus, arrosez du lait de coco et cuisez 20 min à petit feu.
    en: Spread the fish on top, pour on the coconut milk and cook gently for 20 min.
  - fr: Écrasez quelques morceaux de banane pour obtenir une sauce épaisse et servez en bols.
    en: Mash a few pieces of banana to make a thick sauce and serve in bowls.
