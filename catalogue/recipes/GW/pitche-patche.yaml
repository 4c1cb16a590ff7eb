title: {fr: Pitche-patche d’huîtres, en: Oyster pitche-patche}
aliases: [pitche-patche de ostras, pitchpatch]
summary:
  fr: Soupe de riz aux huîtres de mangrove, relevée de citron et de piment, une spécialité de la côte.
  en: A rice soup with mangrove oysters, sharpened with lemon and chilli, a speciality of the coast.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [mussel grey, tomato, lime yellow]}
ingredients:
  - 32 oysters | décoquillées, avec leur eau | shucked, with their liquor
  - 1.6 l water
  - 1 onion | haché | chopped
  - 2 tomato | pelées et hachées | skinned and chopped
  - 1 tbsp vegetable_oil
  - 280 g rice
  - 2 bird_chilli optional
  - 1 lemon
  - salt
steps:
  - fr: Faites bouillir l’eau 8 min avec celle des huîtres, filtrée, l’oignon, les tomates et l’huile.
    en: Boil the water for 8 min with the strained oyster liquor, onion, tomatoes and oil.
  - fr: Ajoutez le riz et laissez-le s’ouvrir 18 min à feu moyen.
    en: Add the rice and let it burst over medium heat for 18 min.
  - fr: Glissez-y les huîtres et laissez frémir 6 min, jusqu’à ce qu’elles soient fermes.
    en: Slip in the oysters and simmer for 6 min, until firm.
  - fr: Écrasez les piments avec du sel et le jus du citron et versez dans la soupe, qui doit rester liquide.
    en: Crush the chillies with salt and the lemon juice and stir into the soup, which should stay runny.
