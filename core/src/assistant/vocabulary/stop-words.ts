import { splitWords } from '../../text';

/** Words that carry no constraint and no topic, in French, English and Pidgin. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  splitWords(`
    a abi about after ah ai aide aidez aie aimerais allez allons alors also always am an and any
    anything apres are around as assez at au aunt auntie aunty aurais aurait aussi aux avaient avais
    avait avant avec avez avoir avons be became because become been before being ben besoin between
    bien bit bon bonne bons bref but by c ca came can car ce ceci cela celle celles celui ces cet
    cette ceux chaque chez chose come comes comme could d dans de deh deja dem des devant devenu
    devenue devient dey dh did dire dis dites do does doing dois doit doivent don donc dont du e eh
    ehn elle elles en enfin entre environ es est et etais etait ete etes etre eu euh eux facon faire
    fais faisons fait faites faut fit font for from genre get gets getting go goes going good got
    great had haha has have he hein help her here him his hmm i ici if il ils in into is it its j
    jare je jusqu just keh kind know l la le les less leur leurs like little ll lol lorsque lui m ma
    madame made maintenant mais make makes making mama maman max maxi maximum may maybe mdr me meme
    mes might mine mis moi moins mon more most much must my n na ne need needs nice nos notre nous
    now o of off oga oh ok okay on one ones ont oo ooo oops or ou oups our out over par parce pardon
    petit petite petits peu peut peuvent peux please plus possible pour pourrais pourriez pouvez
    pouvons pret prete puis put qu quand que quel quelque quelques qui quite quoi re ready really s
    sa se sef sera serait seront ses sha shall she should si sinon small so soit some someone
    something sommes son sont sort sorte still such suis sur surtout svp t ta take tanti tantie tata
    te tell tes than that the their them then there these they thing things this those to toi ton
    tops toujours tous tout toute toutes tres truc tu turn turned u um un una under une up us va
    vais vas vers very veulent veut veux voici voila vont vos votre voudrais voulez voulons vous
    vraiment wallah want was way we well were wesh wey what when which while will with within would
    y you your yours
  `),
);
