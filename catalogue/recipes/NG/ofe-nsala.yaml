title: {fr: Ofe nsala, en: Ofe nsala}
aliases: [white soup, nsala soup]
summary:
  fr: La « sauce blanche » igbo, sans huile, au silure et à l’uziza, que l’on prépare aux jeunes mères.
  en: The oil-free Igbo white soup of catfish and uziza, cooked for new mothers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth beige, toppings: [fish_steak, leaves]}
ingredients:
  - 800 g catfish | en darnes | in steaks
  - 1.2 kg yam
  - 6 uziza_leaves
  - 1 tsp ashanti_pepper | moulu | ground
  - 1 scotch_bonnet
  - 2 tbsp ground_crayfish
  - 1 tsp ogiri
  - 900 ml water | pour la sauce | for the soup
  - salt
steps:
  - fr: Pelez l’igname, cuisez-la en tranches 25 min à l’eau et pilez-la jusqu’à ce qu’elle s’étire. Mettez-en un huitième de côté et tenez le reste au chaud.
    en: Peel the yam, boil it in slices for 25 min and pound until it stretches. Set an eighth aside and keep the rest warm.
  - fr: Échaudez le silure pour raffermir sa peau, puis rincez-le à l’eau froide.
    en: Scald the catfish to firm up its skin, then rinse it in cold water.
  - fr: Faites-le frémir 10 min dans l’eau salée avec le poivre des Ashantis, le piment écrasé, l’ogiri et la poudre de crevettes.
    en: Simmer it for 10 min in the salted water with the Ashanti pepper, crushed Scotch bonnet, ogiri and ground crayfish.
  - fr: Ajoutez l’igname réservée par pincées et laissez-la fondre 10 min en secouant la marmite, jusqu’à ce que le bouillon nappe.
    en: Add the reserved yam in pinches and let it dissolve for 10 min, shaking the pot, until the broth coats a spoon.
  - fr: Parsemez de feuilles d’uziza ciselées, attendez 2 min et servez avec l’igname pilée.
    en: Scatter in the shredded uziza leaves, wait 2 min and serve with the pounded yam.
