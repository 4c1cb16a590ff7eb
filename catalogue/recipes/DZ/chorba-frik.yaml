title: {fr: Chorba frik, en: Chorba frik}
aliases: [djari, jari, chorba frick, شوربة فريك, جاري]
summary:
  fr: Soupe d’agneau au blé vert concassé qui rompt le jeûne chaque soir de ramadan, du centre à l’est du pays.
  en: Lamb soup with cracked green wheat that breaks the fast every Ramadan evening in the centre and east.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [dz-bourek, ma-dattes-lait, dz-cherbet, dz-kalb-el-louz]
starch: {side: ma-pain-rond, dish: {fr: Chorba frik, en: Chorba frik}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: minced rust, toppings: [meat, chickpeas, lime yellow], finish: herbs}
ingredients:
  - 250 g boneless_lamb | en petits dés | finely diced
  - 100 g freekeh | concassé fin | finely cracked
  - 1 onion | râpé | grated
  - 3 tomato | mixées | blended
  - 1 tbsp tomato_paste
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 1 bunch fresh_coriander | ciselée | chopped
  - 2 tsp smen
  - 2 tsp paprika
  - 0.5 tsp cinnamon
  - 1 tsp dried_mint
  - 1.6 l water
  - 1 lemon
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Faites fondre l’oignon 10 min à feu doux dans le smen avec l’agneau, le paprika, la cannelle, du sel et la moitié de la coriandre.
    en: Soften the onion in the smen over low heat for 10 min with the lamb, paprika, cinnamon, salt and half the coriander.
  - fr: Ajoutez les tomates et le concentré, laissez réduire 5 min, versez l’eau et cuisez 40 min à couvert.
    en: Add the tomatoes and tomato purée, reduce for 5 min, pour in the water and cook, covered, for 40 min.
  - fr: "Rincez le frik, versez-le avec les pois chiches et laissez frémir 25 min en raclant le fond : le grain doit s’ouvrir."
    en: Rinse the freekeh, tip it in with the chickpeas and simmer for 25 min, scraping the bottom, until the grains open.
  - fr: Hors du feu, ajoutez la menthe et le reste de coriandre. Servez avec le citron.
    en: Off the heat, add the mint and remaining coriander. Serve with the lemon.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
