title: {fr: Riz djerbien, en: Djerba steamed rice}
aliases: [rouz jerbi, rouz djerbi, روز جربي]
summary:
  fr: Riz, herbes et viande mêlés à cru et cuits ensemble à la vapeur, le déjeuner emblématique de Djerba.
  en: Rice, greens and meat mixed raw and steamed together, the signature lunch of Djerba.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
frequency: everyday
keeps: 1
goes_with: [tn-slata-tounsia]
art: {vessel: clay, plating: crown, base: rice khaki, toppings: [meat, leaves, peas, carrot]}
ingredients:
  - 450 g parboiled_rice
  - 300 g boneless_lamb | en petits dés | finely diced
  - 150 g lamb_liver | en petits dés | finely diced
  - 400 g chard | ciselées | shredded
  - 2 bunch parsley | haché | chopped
  - 2 onion | hachés | chopped
  - 2 carrot | en petits dés | finely diced
  - 120 g peas
  - 4 tbsp tomato_paste
  - 1 tbsp harissa optional
  - 1.5 tbsp tabil
  - 4 tbsp olive_oil
  - 2 tsp salt
steps:
  - fr: Dans une bassine, malaxez l’agneau et le foie avec l’huile, le concentré de tomate, la harissa, le tabil et le sel.
    en: In a basin, work the lamb and liver with the oil, tomato purée, harissa, tabil and salt.
  - fr: Ajoutez blettes, persil, oignons, carottes, petits pois et enfin le riz rincé, cru. Mélangez à la main.
    en: Add the chard, parsley, onions, carrots, peas and lastly the rinsed raw rice. Mix by hand.
  - fr: Versez dans le haut du couscoussier, percez quelques cheminées, couvrez et cuisez 35 min sur l’eau bouillante.
    en: Tip into the top of a steamer, poke a few chimneys, cover and cook over boiling water for 35 min.
  - fr: Retournez la masse, aspergez-la d’eau si elle paraît sèche et poursuivez 35 min, jusqu’à ce que riz et viande soient tendres.
    en: Turn the mixture over, sprinkle with water if it looks dry and continue for 35 min, until rice and meat are tender.
