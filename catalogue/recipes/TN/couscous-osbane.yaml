title: {fr: Couscous aux osbanes, en: Couscous with osban}
aliases: [kosksi bel osbane, osben, كسكسي بالعصبان]
summary:
  fr: Poches de panse farcies d’herbes et de foie, servies sur le couscous du lendemain de l’Aïd.
  en: Tripe pouches stuffed with greens and liver, served on couscous the day after Eid.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 240
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 1
goes_with: [tn-torchi, tn-slata-tounsia]
art: {vessel: clay, plating: crown, base: couscous rust, toppings: [meatball tan]}
ingredients:
  - 800 g tripe | panse de mouton nettoyée | cleaned sheep’s stomach
  - 300 g lamb_liver | en petits dés | finely diced
  - 300 g chard | hachées | chopped
  - 2 bunch parsley | haché | chopped
  - 2 onion | hachés | chopped
  - 60 g rice
  - 1.5 tbsp tabil
  - 1 tbsp dried_mint
  - 1.5 tbsp harissa optional
  - 4 tbsp tomato_paste
  - 6 tbsp olive_oil
  - 480 g couscous
  - 2.5 l water
  - 1 tsp salt | pour la farce | for the filling
  - 1 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Blanchissez les tripes 10 min. Taillez des morceaux grands comme la main, cousez-les en poches et hachez les chutes.
    en: Blanch the tripe for 10 min. Cut hand-sized pieces, sew them into pouches and chop the trimmings.
  - fr: Mêlez ces chutes au foie, aux blettes, au persil, au riz cru, au tabil, à la menthe séchée, à la harissa, à du sel et à la moitié des oignons et de l’huile. Remplissez aux trois quarts, cousez et piquez.
    en: Mix the trimmings with the liver, chard, parsley, raw rice, tabil, dried mint, harissa, salt and half the onions and oil. Fill three quarters full, sew up and prick.
  - fr: Faites revenir 6 min le reste d’oignon et d’huile avec le concentré de tomate. Ajoutez l’eau, du sel et, à l’ébullition, les poches. Laissez frémir 1 h 45.
    en: Fry the remaining onion and oil with the tomato purée for 6 min. Add the water, salt and, once boiling, the pouches. Simmer for 1 h 45.
  - fr: Posez le couscous humecté sur la marmite pour 35 min, jusqu’à ce qu’il soit gonflé et la panse tendre.
    en: Set the dampened couscous over the pot for 35 min, until it is swollen and the tripe tender.
  - fr: Arrosez la graine de sauce jusqu’à ce qu’elle soit rouge et posez dessus les osbanes, débarrassés de leurs fils.
    en: Ladle sauce over the grains until they are red and top with the osban, threads removed.
