buy_in_bulk:
  questions:
    - What should I buy in bulk?
    - Is buying wholesale cheaper?
    - Acheter en gros
    - Au sac ou au détail ?
  fr: "Achetez en gros ce qui se garde et que vous mangez chaque semaine : riz, haricots, pâtes, sucre, huile et conserves. Comparez le prix au kilo, et partagez un sac avec des proches s’il est trop grand. Prenez peu à la fois de farine complète, d’épices moulues et de frais."
  en: "Buy in bulk what keeps and what you eat every week: rice, beans, pasta, sugar, oil and tins. Compare the price per kilo, and split a sack with others if it is too big. Buy wholemeal flour, ground spices and fresh food a little at a time."

bargain:
  questions:
    - Comment marchander ?
    - Négocier le prix au marché
    - How do I bargain?
    - Haggle at the market
  fr: Demandez le prix à 2 ou 3 étals avant d’acheter, puis proposez poliment un peu moins. Groupez vos achats chez le même vendeur et ayez de la monnaie. Un client fidèle obtient souvent un petit supplément plutôt qu’un rabais.
  en: Ask the price at 2 or 3 stalls before buying, then politely offer a little less. Buy several things from one seller and carry change. A regular customer often gets a little extra rather than a discount.

short_measure:
  questions:
    - Avoid being cheated on the scale
    - Cheated at the market
    - Balance truquée
    - Le vendeur triche sur le poids
    - Se faire arnaquer au marché
  fr: "Vérifiez que la balance est à zéro à vide et que vous voyez le cadran. Une bouteille de 1 litre d’eau doit y peser à peine plus de 1 kg. Pour une boîte ou un tas, regardez le fond : il peut être enfoncé ou cacher des produits abîmés."
  en: "Check that the scale reads zero when empty and that you can see the dial. A 1 litre bottle of water should weigh just over 1 kg on it. With a tin or a heap, look at the bottom: it may be pushed in or hide spoiled goods."

market_timing:
  questions:
    - Best time to go to the market
    - Market in the morning or evening?
    - Quel moment pour aller au marché ?
    - Marché le matin ou le soir ?
    - Le poisson de fin de journée
  fr: Allez-y tôt le matin pour le poisson, la viande et les feuilles. En fin de journée, fruits et légumes sont moins chers, mais à cuisiner vite. Ne prenez alors du poisson ou de la viande que s’ils sont restés sur la glace ou au froid.
  en: Go early in the morning for fish, meat and greens. At the end of the day, fruit and vegetables are cheaper, but need using quickly. Buy fish or meat then only if it has stayed on ice or chilled.

market_or_supermarket:
  questions:
    - Supermarket or market?
    - Marché ou supermarché ?
  fr: Le marché est souvent moins cher pour les fruits, les légumes, les tubercules et le vrac. Le supermarché garde en général mieux au froid la viande, les laitages et les surgelés. Comparez toujours le prix au kilo.
  en: The market is often cheaper for fruit, vegetables, tubers and loose goods. A supermarket usually keeps meat, dairy and frozen food better chilled. Always compare the price per kilo.

find_abroad:
  questions:
    - Where can I buy African ingredients?
    - Where can I find it in London?
    - Where do I buy it in the UK?
    - Find it abroad
    - Où trouver des produits africains ?
    - Où en trouver en France ?
    - Où en trouver au Canada ?
    - En trouver à l’étranger
    - Où en acheter à Paris ?
    - Où acheter du fonio en France ?
    - Where can I get it in Canada?
  fr: Essayez les épiceries africaines et antillaises, puis les magasins asiatiques, turcs ou maghrébins, qui vendent souvent manioc, gombo, plantain et épices. Regardez aussi leurs congélateurs, pour les feuilles et le poisson. Les produits secs se commandent en ligne ; je ne connais pas les boutiques près de chez vous.
  en: Try African and Caribbean grocers, then Asian, Turkish or North African shops, which often sell cassava, okra, plantain and spices. Look in their freezers too, for leaves and fish. Dry goods can be ordered online; I don’t know the shops near you.

cheap_cuts:
  questions:
    - What is the cheapest meat?
    - Cheap cuts of meat
    - Quelle viande est la moins chère ?
    - Morceaux pas chers
    - Is a whole chicken cheaper?
  fr: Les morceaux à mijoter, comme le collier et la poitrine, et les abats sont souvent les moins chers. Un poulet entier ou des cuisses coûtent moins que le blanc. Comparez en tenant compte des os, et complétez la sauce avec des haricots.
  en: Stewing cuts, such as neck and brisket, and offal are often the cheapest. A whole chicken or legs cost less than breast. Allow for the bone when you compare, and fill out the stew with beans.

cheap_fish:
  questions:
    - Quel poisson est le moins cher ?
    - What is the cheapest fish?
    - Cheap fish
  fr: Sardine, chinchard, maquereau et hareng sont en général les moins chers, surtout congelés. Les petits poissons séchés et les sardines en boîte vont loin dans une sauce. Les prix varient selon la saison et le marché.
  en: Sardine, horse mackerel, mackerel and herring are usually the cheapest, above all frozen. Small dried fish and tinned sardines go a long way in a stew. Prices vary with the season and the market.

cheap_protein:
  questions:
    - Des protéines pas chères
    - Cheap protein
    - Cheapest protein
  fr: Haricots, niébé, lentilles et soja sont les protéines les moins chères. Viennent ensuite les arachides, les œufs, les petits poissons séchés et les abats. Des légumes secs avec une céréale remplacent bien la viande.
  en: Beans, cowpeas, lentils and soya are the cheapest proteins. Next come peanuts, eggs, small dried fish and offal. Pulses with a cereal stand in well for meat.
