title: {fr: Taro sauce jaune, en: Achu and yellow soup}
aliases: [achu, achu soup, sauce jaune]
summary:
  fr: Taro pilé creusé en cratère pour recevoir une émulsion épicée d’huile rouge, le plat des cérémonies des Grassfields.
  en: Pounded taro hollowed to hold a spiced red-oil emulsion, the ceremonial dish of the Grassfields.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: regional
occasions: [ceremony]
keeps: 1
art: {vessel: leaf, plating: beside, base: mash grey, sauce: smooth yellow, toppings: [meat, chilli]}
ingredients:
  - 2 kg taro
  - 400 g beef
  - 300 g tripe | nettoyées | cleaned
  - 200 g cow_skin
  - 120 ml palm_oil
  - 1 tsp potash | kanwa | kanwa
  - 4 calabash_nutmeg
  - 3 country_onion
  - 10 g aidan_fruit
  - 1 tsp ashanti_pepper
  - 1 scotch_bonnet optional
  - 1.5 l water
  - salt
steps:
  - fr: Faites cuire le bœuf, les tripes et la peau de bœuf en morceaux 1 h 30 dans l’eau salée avec le piment entier. Filtrez le bouillon et laissez-le tiédir.
    en: Simmer the beef, tripe and cow skin, in pieces, for 1 h 30 in the salted water with the whole Scotch bonnet. Strain the broth and let it cool to warm.
  - fr: Pendant ce temps, faites bouillir le taro dans sa peau 1 h, jusqu’à ce qu’il s’écrase sous le doigt. Mal cuit, il irrite la gorge.
    en: Meanwhile, boil the taro in its skin for 1 h, until it squashes under a finger. Undercooked, it irritates the throat.
  - fr: Épluchez-le encore chaud et pilez-le 15 min, par petites quantités, en une pâte parfaitement lisse.
    en: Peel it while hot and pound it for 15 min, a little at a time, to a perfectly smooth paste.
  - fr: Grillez à sec 3 min les graines de rondelle et le pèbè décortiqués, le quatre-côtés et le poivre des Ashantis, puis réduisez-les en poudre fine.
    en: Dry-toast the shelled calabash nutmeg and country onion, the aidan fruit and Ashanti pepper for 3 min, then grind finely.
  - fr: Dissolvez la potasse dans le bouillon tiède. Mixez avec l’huile de palme juste fondue et les épices, jusqu’à obtenir une sauce jaune et mousseuse. Ne la faites plus bouillir, elle tournerait.
    en: Dissolve the potash in the warm broth. Blend with the barely melted palm oil and the spices until yellow and frothy. Do not boil it again, or it will split.
  - fr: Étalez le taro dans les assiettes, creusez un puits, remplissez-le de sauce et posez les viandes sur le bord.
    en: Spread the taro on the plates, hollow out a well, fill it with soup and set the meats on the rim.
